import { createSearch } from '../../core/text';
import { ARTICLES, type BundledArticle } from './articleCatalog';
import {
  ARTICLE_CATEGORIES,
  ARTICLE_CATEGORY_LABELS,
  type ArticleCategory,
  type ArticleContent,
  type GuidanceTopic,
} from './safetyArticle';

const EMERGENCY_GROUP_TITLE = 'In an emergency';

const GROUP_TITLES = [
  EMERGENCY_GROUP_TITLE,
  ...ARTICLE_CATEGORIES.map((category) => ARTICLE_CATEGORY_LABELS[category].full),
];

interface ArticleGroup {
  title: string;
  items: BundledArticle[];
}

export function findArticle(id: string): BundledArticle | undefined {
  return ARTICLES.find((article) => article.id === id);
}

export function getArticleContent(
  article: BundledArticle,
  regionCode: string | null,
): ArticleContent {
  return article.contentByRegionCode?.[regionCode ?? ''] ?? article;
}

export function listArticlesForTopic(topic: GuidanceTopic): BundledArticle[] {
  return ARTICLES.filter((article) => article.topics.includes(topic));
}

export function getGroupTitle({ isEmergency, category }: BundledArticle): string {
  return isEmergency ? EMERGENCY_GROUP_TITLE : ARTICLE_CATEGORY_LABELS[category].full;
}

const searchArticleTexts = createSearch<BundledArticle>((article) => [
  article.title,
  article.summary,
  article.keywords,
  ARTICLE_CATEGORY_LABELS[article.category].full,
  getGroupTitle(article),
]);

/** A null `category` includes every category. */
export function searchArticles(query: string, category: ArticleCategory | null): BundledArticle[] {
  const articles = ARTICLES.filter((article) => category === null || article.category === category);
  return searchArticleTexts(articles, query);
}

/** Returns the non-empty groups: emergency articles, then one group for each category. */
export function groupArticles(articles: BundledArticle[]): ArticleGroup[] {
  return GROUP_TITLES.map((title) => ({
    title,
    items: articles.filter((article) => getGroupTitle(article) === title),
  })).filter((group) => group.items.length > 0);
}
