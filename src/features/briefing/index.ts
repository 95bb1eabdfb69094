export { BriefingScreen } from './BriefingScreen';
export { SignatureScreen } from './SignatureScreen';
