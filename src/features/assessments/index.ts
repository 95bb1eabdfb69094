export { AssessmentScreen } from './AssessmentScreen';
export { AssessmentSection } from './AssessmentSection';
export { EMERGENCY_LABELS } from './emergencyLabels';
export { HazardEditScreen } from './HazardEditScreen';
export { ReportHazardButton } from './ReportHazardButton';
export { SignedContent } from './SignedContent';
export { useOpenAssessment } from './useOpenAssessment';
