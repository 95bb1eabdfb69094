export { PreUseCheckScreen as default } from '../../../src/features/gearChecks';
