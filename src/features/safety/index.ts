export { ArticleScreen } from './ArticleScreen';
export { GuidanceLinks } from './GuidanceLinks';
export { SafetyScreen } from './SafetyScreen';
