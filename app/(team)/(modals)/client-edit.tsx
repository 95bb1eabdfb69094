export { ClientEditScreen as default } from '../../../src/features/clients';
