export { ScheduleScreen as default } from '../../src/features/schedule';
