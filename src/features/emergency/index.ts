export { EmergencyButton } from './EmergencyButton';
export { EmergencyScreen } from './EmergencyScreen';
