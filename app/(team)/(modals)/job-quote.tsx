export { JobQuoteScreen as default } from '../../../src/features/jobs';
