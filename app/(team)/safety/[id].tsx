export { ArticleScreen as default } from '../../../src/features/safety';
