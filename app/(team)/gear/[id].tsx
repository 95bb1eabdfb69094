export { GearDetailScreen as default } from '../../../src/features/gear';
