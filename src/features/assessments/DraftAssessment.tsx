import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { goBack } from '../../components/screen/goBack';
import type { Assessment, Hazard } from '../../domain/records/assessment';
import { canSignAssessments } from '../../domain/rules/permissions';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { AssessmentFrame } from './AssessmentFrame';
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
    <AssessmentFrame assessment={assessment} footer={footer}>
      <HazardReportNotices jobId={assessment.jobId} draftId={assessment.id} />
      <RiskSummaryCard groups={groups} />
      <HazardChecklist editor={editor} groups={groups} />
      <EmergencyFields editor={editor} />
    </AssessmentFrame>
  );
}
