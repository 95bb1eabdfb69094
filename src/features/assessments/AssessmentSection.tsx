import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { RiskBadge } from '../../components/statusBadges';
import { formatCount, joinDetails } from '../../core/text';
import type { Assessment, Hazard } from '../../domain/records/assessment';
import {
  findLatestRevision,
  findLatestSignedRevision,
} from '../../domain/rules/assessmentRevisions';
import { isMissingControls } from '../../domain/rules/riskScore';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { describeProgress, findHighestScore, listHazardGroups } from './hazardGroups';
import { HazardReportNotices } from './HazardReportNotices';
import { useOpenAssessment } from './useOpenAssessment';
import { useSignOffText } from './useSignOffText';

function describeDraft(draft: Assessment, hazards: readonly Hazard[]): string {
  const blockingCount = hazards.filter(isMissingControls).length;
  if (blockingCount === 0) return describeProgress(listHazardGroups(draft, hazards));
  return joinDetails(
    formatCount(hazards.length, 'hazard'),
    formatCount(blockingCount, 'needs controls', 'need controls'),
  );
}

function AssessmentRow({ assessment }: { assessment: Assessment }): ReactNode {
  const { id, revision, status } = assessment;
  const hazards = useRecordsWhere('hazard', 'assessmentId', id);
  const signOffText = useSignOffText(assessment);
  const highestScore = findHighestScore(hazards);
  return (
    <ListRow
      title={status === 'draft' ? 'Not signed yet' : 'Signed off'}
      subtitle={joinDetails(
        revision > 1 && `Revision ${revision}`,
        status === 'draft' ? describeDraft(assessment, hazards) : signOffText,
      )}
      leading={<IconTile glyph={ClipboardCheck} tone={status === 'draft' ? 'warning' : 'ok'} />}
      trailing={highestScore === null ? undefined : <RiskBadge score={highestScore} />}
      onPress={() => router.navigate(`/assessments/${id}`)}
    />
  );
}

function BriefingRow({ assessmentId }: { assessmentId: string }): ReactNode {
  const acknowledgements = useRecordsWhere('briefingAcknowledgement', 'assessmentId', assessmentId);
  // A member can acknowledge on two phones that are both offline.
  const personCount = new Set(acknowledgements.map(({ memberId, id }) => memberId ?? id)).size;
  return (
    <ListRow
      title="Crew briefing"
      subtitle={
        personCount === 0
          ? 'Nobody briefed yet'
          : `${formatCount(personCount, 'person', 'people')} briefed`
      }
      leading={<IconTile glyph={Megaphone} tone={personCount === 0 ? 'warning' : 'ok'} />}
      onPress={() => router.navigate(`/briefing/${assessmentId}`)}
    />
  );
}

/** The job screen's section: open hazard reports, the latest revision and its briefing. */
export function AssessmentSection({ jobId }: { jobId: string }): ReactNode {
  const job = useRecord('job', jobId);
  const revisions = useRecordsWhere('assessment', 'jobId', jobId);
  const openAssessment = useOpenAssessment();
  const latestRevision = findLatestRevision(revisions);
  const signedRevision = findLatestSignedRevision(revisions);
  if (job?.status === 'cancelled' && latestRevision === undefined) return null;

  return (
    <Section title="Risk assessment">
      <HazardReportNotices jobId={jobId} />
      <RowGroup>
        {latestRevision ? (
          <AssessmentRow assessment={latestRevision} />
        ) : (
          <ListRow
            title="Start risk assessment"
            subtitle="Needed before work starts"
            leading={<IconTile glyph={ClipboardCheck} tone="neutral" />}
            onPress={() => openAssessment(jobId)}
          />
        )}
        {signedRevision && <BriefingRow assessmentId={signedRevision.id} />}
      </RowGroup>
    </Section>
  );
}
