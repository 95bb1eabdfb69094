export { AppointmentEditScreen } from './AppointmentEditScreen';
export { AppointmentRow } from './AppointmentRow';
export { JobAppointmentsSection } from './JobAppointmentsSection';
