export { AssessmentSection } from './AssessmentSection';
export { useOpenAssessment } from './useOpenAssessment';
