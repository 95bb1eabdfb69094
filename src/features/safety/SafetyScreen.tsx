import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ChoiceChips, type ChipOption } from '../../components/Chips';
import { NoFilterResults, NoSearchResults } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { formatCount } from '../../core/text';
import { groupArticles, searchArticles } from './articleQueries';
import { ArticleRow } from './ArticleRow';
import { ARTICLE_CATEGORIES, ARTICLE_CATEGORY_LABELS, type ArticleCategory } from './safetyArticle';

const CATEGORY_OPTIONS: ChipOption<ArticleCategory | null>[] = [
  { value: null, label: 'All' },
  ...ARTICLE_CATEGORIES.map((value) => ({ value, label: ARTICLE_CATEGORY_LABELS[value].short })),
];

export function SafetyScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ArticleCategory | null>(null);
  const groups = groupArticles(searchArticles(query, category));

  const toolbar = (
    <>
      <SearchField label="Search guidance" query={query} onChange={setQuery} />
      <ChoiceChips
        accessibilityLabel="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
        isScrollable
      />
    </>
  );
  const header = groups.length > 0 && (
    <AppText variant="secondary">This guidance does not replace training.</AppText>
  );
  const matchCount = searchArticles(query, null).length;
  const emptyState =
    matchCount === 0 ? (
      <NoSearchResults query={query} />
    ) : (
      <NoFilterResults
        title="Not in this category"
        message={`Found ${formatCount(matchCount, 'article')} in other categories.`}
        resetLabel="Search all guidance"
        onReset={() => setCategory(null)}
      />
    );

  return (
    <Screen title="Safety" variant="tab" isScrollable={false}>
      <GroupedList
        toolbar={toolbar}
        header={header}
        groups={groups}
        filterKey={[category, query].join()}
        getKey={(article) => article.id}
        renderItem={(article) => <ArticleRow article={article} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
