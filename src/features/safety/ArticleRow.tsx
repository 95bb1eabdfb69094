import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import type { BundledArticle } from './articleCatalog';
import { ARTICLE_GLYPHS } from './articleGlyphs';

export function ArticleRow({ article }: { article: BundledArticle }): ReactNode {
  const { id, title, summary, isEmergency } = article;
  return (
    <ListRow
      title={title}
      subtitle={summary}
      leading={<IconTile glyph={ARTICLE_GLYPHS[id]} tone={isEmergency ? 'danger' : 'ok'} />}
      onPress={() => router.navigate(`/safety/${id}`)}
    />
  );
}
