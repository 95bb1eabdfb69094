export { UnsavedWorkScreen } from './UnsavedWorkScreen';
