export { AppointmentEditScreen as default } from '../../../src/features/appointments';
