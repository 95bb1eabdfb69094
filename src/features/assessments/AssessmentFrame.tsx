import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { OverflowMenu } from '../../components/overlays/ActionSheet';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { Section } from '../../components/Section';
import { UnsentLabel } from '../../components/UnsentLabel';
import { sortBy } from '../../core/collections';
import { joinDetails } from '../../core/text';
import type { Assessment } from '../../domain/records/assessment';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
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

interface AssessmentFrameProps {
  assessment: Assessment;
  footer: ReactNode;
  children: ReactNode;
}

/** What a draft and a signed revision share: the header, the job and the earlier revisions. */
export function AssessmentFrame({
  assessment: { id, jobId, revision },
  footer,
  children,
}: AssessmentFrameProps): ReactNode {
  const job = useRecord('job', jobId);
  const revisions = useRecordsWhere('assessment', 'jobId', jobId);
  const refreshControl = useSyncRefreshControl();
  const { shareAssessmentPdf } = useExports();
  const earlierRevisions = revisions.filter((other) => other.revision < revision);
  const menu = (
    <OverflowMenu
      title="Risk assessment"
      actions={[{ label: 'Share PDF', glyph: FileText, onPress: () => shareAssessmentPdf(id) }]}
    />
  );

  return (
    <Screen title="Risk assessment" headerActions={menu} {...{ footer, refreshControl }}>
      <IconText
        glyph={TreeDeciduous}
        text={joinDetails(revisions.length > 1 && `Revision ${revision}`, job?.title)}
      />
      <UnsentLabel recordId={id} />
      {children}
      {earlierRevisions.length > 0 && (
        <Section title="Earlier revisions">
          <RowGroup>
            {sortBy(earlierRevisions, (other) => other.revision, 'descending').map((other) => (
              <RevisionRow key={other.id} assessment={other} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
