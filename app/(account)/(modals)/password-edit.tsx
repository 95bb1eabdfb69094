export { PasswordEditScreen as default } from '../../../src/features/account';
