export { BatchInspectionScreen as default } from '../../../src/features/gearChecks';
