import { severeBleeding } from './articles/severeBleeding';

/** In display order within each group. */
export const ARTICLES = [severeBleeding];

export type BundledArticle = (typeof ARTICLES)[number];
