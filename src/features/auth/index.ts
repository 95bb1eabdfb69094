export { ForgotPasswordScreen } from './ForgotPasswordScreen';
export { FormerAccountNotice, FormerAccountScreen } from './formerAccountPrompts';
export { SignInLinkScreen } from './SignInLinkScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
