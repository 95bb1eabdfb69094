export { AssessmentScreen as default } from '../../../src/features/assessments';
