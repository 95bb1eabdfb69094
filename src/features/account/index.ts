export { DisplayNameField, displayNameFormSchema } from './DisplayNameField';
export { PasswordEditScreen } from './PasswordEditScreen';
export { useAccount } from './useAccount';
export { useAccountDeletion } from './useAccountDeletion';
export { useSignOut } from './useSignOut';
