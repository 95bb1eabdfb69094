export { TaskRow } from './TaskRow';
