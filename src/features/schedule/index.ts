export { AgendaRow } from './AgendaRow';
export { ScheduleScreen } from './ScheduleScreen';
