import type { ArticleSource } from './safetyArticle';

// Sources that more than one article cites.

export const HSE_CLIMBING_LEAFLET: ArticleSource = {
  title: 'Tree-climbing operations (AFAG401)',
  publisher: 'HSE, copy of an older edition',
  url: 'https://alpicon.ru/library/treeclimbing_operations_afag401/',
};

export const HSE_TREE_CLIMBING: ArticleSource = {
  title: 'Tree climbing',
  publisher: 'HSE',
  url: 'https://www.hse.gov.uk/treework/safety-topics/climbing-operations.htm',
};

export const SITE_AUDIT_FORM: ArticleSource = {
  title: 'Tree work site audit',
  publisher: 'SafetyCulture public library',
  url: 'https://public-library.safetyculture.io/products/site-audit-form-eodbq7twu3osclti',
};

export const TREE_INSPECTION_CHECKLIST: ArticleSource = {
  title: 'Tree and site inspection checklist',
  publisher: 'Tree Services magazine',
  url: 'https://www.treeservicesmagazine.com/arborist-gear/climbing-safety/tree-site-inspection-checklist/',
};
