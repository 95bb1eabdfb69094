export { AppointmentRow } from './AppointmentRow';
