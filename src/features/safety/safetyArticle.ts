import type { HazardCategory } from '../../domain/records/assessment';

/** In display order. */
export const ARTICLE_CATEGORIES = [
  'working_at_height',
  'chainsaw_use',
  'rigging',
  'first_aid',
  'ppe',
  'site_hazards',
] as const;

export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

export const ARTICLE_CATEGORY_LABELS: Record<ArticleCategory, { full: string; short: string }> = {
  working_at_height: { full: 'Working at height', short: 'At height' },
  chainsaw_use: { full: 'Chainsaw use', short: 'Chainsaws' },
  rigging: { full: 'Rigging', short: 'Rigging' },
  first_aid: { full: 'First aid', short: 'First aid' },
  ppe: { full: 'PPE', short: 'PPE' },
  site_hazards: { full: 'Site hazards', short: 'Site' },
};

/** A subject for which another screen links to articles. */
export type GuidanceTopic = HazardCategory | 'first_aid' | 'log_weight';

export interface ArticleSource {
  title: string;
  publisher: string;
  url: string;
}

export interface ArticleContent {
  /** Markdown that starts with a block quote of key points. Lists must not be nested. */
  body: string;
  sources: readonly ArticleSource[];
}

export interface SafetyArticle<Id extends string = string> extends ArticleContent {
  /** The last segment of the article's route. */
  id: Id;
  title: string;
  summary: string;
  category: ArticleCategory;
  /** Lists the article first. Its `body` must give numbered steps. */
  isEmergency?: boolean;
  topics: readonly GuidanceTopic[];
  /** Search terms that `title` and `summary` do not contain. */
  keywords: string;
  /** Replaces `body` and `sources` in these regions, keyed by ISO 3166-1 alpha-2 code. */
  contentByRegionCode?: Record<string, ArticleContent>;
}
