export { TeamEditScreen as default } from '../../../src/features/settings';
