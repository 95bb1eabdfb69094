export { JobDetailScreen } from './JobDetailScreen';
export { JobEditScreen } from './JobEditScreen';
export { JobListScreen } from './JobListScreen';
export { JobQuoteScreen } from './JobQuoteScreen';
export { useJobNextStep } from './useJobNextStep';
