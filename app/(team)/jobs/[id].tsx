export { JobDetailScreen as default } from '../../../src/features/jobs';
