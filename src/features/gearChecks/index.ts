export { BatchInspectionScreen } from './BatchInspectionScreen';
export { PreUseCheckScreen } from './PreUseCheckScreen';
