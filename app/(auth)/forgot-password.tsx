export { ForgotPasswordScreen as default } from '../../src/features/auth';
