export { ForgotPasswordScreen } from './ForgotPasswordScreen';
export { SignInLinkScreen } from './SignInLinkScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
