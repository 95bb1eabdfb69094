export { JobListScreen as default } from '../../../src/features/jobs';
