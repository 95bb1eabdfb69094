export { GearImportScreen } from './GearImportScreen';
