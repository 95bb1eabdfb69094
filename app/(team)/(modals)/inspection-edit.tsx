export { InspectionEditScreen as default } from '../../../src/features/gear';
