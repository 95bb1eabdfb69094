export { JobTasksSection } from './JobTasksSection';
export { TaskEditScreen } from './TaskEditScreen';
export { TaskRow } from './TaskRow';
