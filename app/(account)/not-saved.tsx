export { UnsavedWorkScreen as default } from '../../src/features/unsavedWork';
