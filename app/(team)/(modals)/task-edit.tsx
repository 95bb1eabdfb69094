export { TaskEditScreen as default } from '../../../src/features/tasks';
