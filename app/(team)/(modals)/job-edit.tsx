export { JobEditScreen as default } from '../../../src/features/jobs';
