export { GearEditScreen as default } from '../../../src/features/gear';
