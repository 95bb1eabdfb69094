import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DeferredContent } from '../../components/DeferredContent';
import { DetailRow } from '../../components/DetailRow';
import { GroupedList } from '../../components/screen/GroupedList';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { sortByRisk } from '../../core/hazards';
import { HAZARD_CATEGORY_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Assessment, Hazard, HazardReport } from '../../domain/records/assessment';
import { useRecordsWhere } from '../../sync/workspaceHooks';
import { EmergencyDetailsSection } from './EmergencyDetailsSection';
import { HazardCard } from './HazardCard';
import { listHazardGroups, type HazardGroup } from './hazardGroups';
import { HazardReportNotice } from './HazardReportNotices';

type ContentEntry =
  | { kind: 'report'; record: HazardReport }
  | { kind: 'summary' }
  | { kind: 'hazard'; record: Hazard }
  | { kind: 'emptyGroups' };

function joinGroupLabels(groups: readonly HazardGroup[]): string {
  return joinDetails(...groups.map((group) => HAZARD_CATEGORY_LABELS[group.category]));
}

function EmptyGroupsCard({ groups }: { groups: readonly HazardGroup[] }): ReactNode {
  const hazardFreeText = joinGroupLabels(groups.filter((group) => group.isChecked));
  const uncheckedText = joinGroupLabels(groups.filter((group) => !group.isChecked));
  return (
    <RowGroup>
      {hazardFreeText !== '' && <DetailRow label="None here" value={hazardFreeText} />}
      {uncheckedText !== '' && (
        <DetailRow label="Not checked" value={uncheckedText} valueTone="warning" />
      )}
    </RowGroup>
  );
}

interface SignedContentProps {
  assessment: Assessment;
  hazards: readonly Hazard[];
  /** Whether this revision is in force. Only then are the job's open hazard reports listed. */
  isCurrent: boolean;
  header: ReactNode;
  /** Goes between the reports and the hazards. It unmounts out of view, so it must not keep state. */
  summary?: ReactNode;
  footer: ReactNode;
}

/** A signed revision as one list: reports and hazards, highest risk first, then emergency details. */
export function SignedContent({
  assessment,
  hazards,
  isCurrent,
  header,
  summary,
  footer,
}: SignedContentProps): ReactNode {
  const jobReports = useRecordsWhere('hazardReport', 'jobId', assessment.jobId);
  const refreshControl = useSyncRefreshControl();
  const reports = isCurrent ? sortByRisk(jobReports) : [];
  const emptyGroups = listHazardGroups(assessment, hazards).filter(
    (group) => group.hazards.length === 0,
  );

  const leadingEntries = reports.map((record): ContentEntry => ({ kind: 'report', record }));
  if (summary) leadingEntries.push({ kind: 'summary' });
  const hazardEntries = sortByRisk(hazards).map((record): ContentEntry => ({
    kind: 'hazard',
    record,
  }));
  if (emptyGroups.length > 0) hazardEntries.push({ kind: 'emptyGroups' });

  function renderEntry(entry: ContentEntry): ReactNode {
    switch (entry.kind) {
      case 'report':
        return <HazardReportNotice report={entry.record} />;
      case 'summary':
        return summary;
      case 'hazard':
        return <HazardCard hazard={entry.record} />;
      case 'emptyGroups':
        return <EmptyGroupsCard groups={emptyGroups} />;
    }
  }

  return (
    <GroupedList
      appearance="cards"
      header={header}
      groups={[
        { items: leadingEntries },
        { title: `Hazards · ${hazards.length}`, items: hazardEntries },
      ]}
      getKey={(entry) => ('record' in entry ? `${entry.kind}/${entry.record.id}` : entry.kind)}
      renderItem={renderEntry}
      footer={
        <DeferredContent>
          <EmergencyDetailsSection assessment={assessment} />
          {footer}
        </DeferredContent>
      }
      refreshControl={refreshControl}
    />
  );
}
