export const EMERGENCY_LABELS = {
  emergencyPlan: 'Emergency plan',
  hospital: 'Nearest hospital',
  rescueClimberId: 'Rescue climber',
  weather: 'Weather on the day',
};
