export { ClientDetailScreen as default } from '../../../src/features/clients';
