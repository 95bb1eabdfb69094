export { GearImportScreen as default } from '../../src/features/gearImport';
