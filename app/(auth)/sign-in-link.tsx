export { SignInLinkScreen as default } from '../../src/features/auth';
