import type { ReactNode } from 'react';

import { CappedRows } from '../../components/CappedRows';
import { Notice } from '../../components/Notice';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { useFormatter } from '../../components/useFormatter';
import { sortByRisk } from '../../core/hazards';
import { formatRiskScore } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Tone } from '../../core/theme/palette';
import type { HazardReport } from '../../domain/records/assessment';
import { calculateRiskScore, getRiskLevel, type RiskLevel } from '../../domain/rules/riskScore';
import { useCurrentDate } from '../../stores/clockStore';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';

// An open report is a warning however low it scores.
const TONE_BY_RISK_LEVEL: Record<RiskLevel, Tone> = {
  low: 'warning',
  medium: 'warning',
  high: 'high',
  very_high: 'danger',
};

interface HazardReportNoticesProps {
  jobId: string;
  /** Adds a button that moves each report into this draft. */
  draftId?: string;
}

export function HazardReportNotice({
  report,
  draftId,
}: {
  report: HazardReport;
  draftId?: string;
}): ReactNode {
  const reporter = useRecord('member', report.reportedBy);
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  const enqueueMutations = useEnqueueMutations();
  const score = calculateRiskScore(report);
  const summary = joinDetails(
    formatRiskScore(score),
    reporter?.displayName,
    formatDayAndTime(report.reportedAt, currentDate),
  );

  async function moveReport(assessmentId: string): Promise<void> {
    const payload = { id: report.id, assessmentId };
    await enqueueMutations([{ type: 'moveHazardReport', payload }]);
  }

  return (
    <Notice
      tone={TONE_BY_RISK_LEVEL[getRiskLevel(score)]}
      title={`Hazard reported: ${report.description}`}
      message={`${summary}\n${report.controls}`.trim()}
      action={
        draftId !== undefined && { label: 'Add to this draft', onPress: () => moveReport(draftId) }
      }
    />
  );
}

/** One warning for each of the job's reported hazards that no revision includes yet. */
export function HazardReportNotices({ jobId, draftId }: HazardReportNoticesProps): ReactNode {
  const reports = useRecordsWhere('hazardReport', 'jobId', jobId);
  if (reports.length === 0) return null;
  return (
    <CappedRows
      appearance="cards"
      title="Reported hazards"
      items={sortByRisk(reports)}
      getKey={({ id }) => id}
      renderItem={(report) => <HazardReportNotice report={report} draftId={draftId} />}
    />
  );
}
