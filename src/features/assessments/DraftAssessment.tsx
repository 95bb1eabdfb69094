import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { goBack } from '../../components/screen/goBack';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import type { Assessment, Hazard } from '../../domain/records/assessment';
import { canSignAssessments } from '../../domain/rules/permissions';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { AssessmentHeading } from './AssessmentHeading';
import { AssessmentMenu } from './AssessmentMenu';
import { EarlierRevisionsSection } from './EarlierRevisionsSection';
import { EmergencyFields } from './EmergencyFields';
import { HazardChecklist } from './HazardChecklist';
import { listHazardGroups } from './hazardGroups';
import { HazardReportNotices } from './HazardReportNotices';
import { RiskSummaryCard } from './RiskSummaryCard';
import { SignOffButton } from './SignOffButton';
import { useAssessmentEditor } from './useAssessmentEditor';

interface DraftAssessmentProps {
  assessment: Assessment;
  hazards: Hazard[];
}

export function DraftAssessment({ assessment, hazards }: DraftAssessmentProps): ReactNode {
  const member = useCurrentMember();
  const editor = useAssessmentEditor(assessment);
  const refreshControl = useSyncRefreshControl();
  const groups = listHazardGroups(editor.draft, hazards);

  const footer = canSignAssessments(member) ? (
    <SignOffButton editor={editor} hazards={hazards} />
  ) : (
    <>
      <AppText variant="secondary" isCentered>
        The owner or a crew leader signs this off.
      </AppText>
      <Button label="Done" onPress={goBack} />
    </>
  );

  return (
    <Screen
      title="Risk assessment"
      headerActions={<AssessmentMenu assessmentId={assessment.id} />}
      footer={footer}
      refreshControl={refreshControl}
    >
      <AssessmentHeading assessment={assessment} />
      <HazardReportNotices jobId={assessment.jobId} draftId={assessment.id} />
      <RiskSummaryCard groups={groups} />
      <HazardChecklist editor={editor} groups={groups} />
      <DeferredContent>
        <EmergencyFields editor={editor} />
        <EarlierRevisionsSection assessment={assessment} />
      </DeferredContent>
    </Screen>
  );
}
