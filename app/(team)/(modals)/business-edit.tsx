export { BusinessEditScreen as default } from '../../../src/features/settings';
