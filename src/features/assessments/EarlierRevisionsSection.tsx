import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { CappedRows } from '../../components/CappedRows';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { sortBy } from '../../core/collections';
import type { Assessment } from '../../domain/records/assessment';
import { useRecordsWhere } from '../../sync/workspaceHooks';
import { useSignOffText } from './useSignOffText';

function RevisionRow({ assessment }: { assessment: Assessment }): ReactNode {
  return (
    <ListRow
      title={`Revision ${assessment.revision}`}
      subtitle={useSignOffText(assessment)}
      leading={<IconTile glyph={Lock} tone="neutral" />}
      onPress={() => router.push(`/assessments/${assessment.id}`)}
    />
  );
}

export function EarlierRevisionsSection({ assessment }: { assessment: Assessment }): ReactNode {
  const revisions = useRecordsWhere('assessment', 'jobId', assessment.jobId);
  const earlierRevisions = revisions.filter(({ revision }) => revision < assessment.revision);
  if (earlierRevisions.length === 0) return null;

  return (
    <Section title="Earlier revisions">
      <CappedRows
        title="Earlier revisions"
        items={sortBy(earlierRevisions, ({ revision }) => revision, 'descending')}
        getKey={({ id }) => id}
        renderItem={(earlierRevision) => <RevisionRow assessment={earlierRevision} />}
      />
    </Section>
  );
}
