export { DiameterScreen as default } from '../../src/features/toolkit';
