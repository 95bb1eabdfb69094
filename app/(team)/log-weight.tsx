export { LogWeightScreen as default } from '../../src/features/toolkit';
