import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { listArticlesForTopic } from './articleQueries';
import { ArticleRow } from './ArticleRow';
import type { GuidanceTopic } from './safetyArticle';

/** A card of links to the articles about `topic`. */
export function GuidanceLinks({ topic }: { topic: GuidanceTopic }): ReactNode {
  return (
    <RowGroup>
      {listArticlesForTopic(topic).map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </RowGroup>
  );
}
