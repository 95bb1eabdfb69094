export { HazardEditScreen as default } from '../../../src/features/assessments';
