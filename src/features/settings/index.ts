export { BusinessEditScreen } from './BusinessEditScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { SettingsScreen } from './SettingsScreen';
export { TeamEditScreen } from './TeamEditScreen';
