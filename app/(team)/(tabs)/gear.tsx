export { GearListScreen as default } from '../../../src/features/gear';
