export { ClientListScreen as default } from '../../../src/features/clients';
