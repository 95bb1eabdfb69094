export { ClientDetailScreen } from './ClientDetailScreen';
export { ClientEditScreen } from './ClientEditScreen';
export { ClientField } from './ClientField';
export { ClientListScreen } from './ClientListScreen';
