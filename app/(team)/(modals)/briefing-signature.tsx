export { SignatureScreen as default } from '../../../src/features/briefing';
