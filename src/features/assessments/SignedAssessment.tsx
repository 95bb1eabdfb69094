import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../components/overlays/confirmation';
import { Screen } from '../../components/screen/Screen';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { SPACE } from '../../core/theme/metrics';
import type { Assessment, Hazard } from '../../domain/records/assessment';
import {
  findLatestRevision,
  findLatestSignedRevision,
  getAssessmentId,
} from '../../domain/rules/assessmentRevisions';
import { canSignAssessments } from '../../domain/rules/permissions';
import { useCurrentMember, useRecordsWhere } from '../../sync/workspaceHooks';
import { AssessmentHeading } from './AssessmentHeading';
import { AssessmentMenu } from './AssessmentMenu';
import { EarlierRevisionsSection } from './EarlierRevisionsSection';
import { listHazardGroups } from './hazardGroups';
import { ReportHazardButton } from './ReportHazardButton';
import { RiskSummaryCard } from './RiskSummaryCard';
import { SignedContent } from './SignedContent';
import { useSignOffText } from './useSignOffText';

function ReviseButton({
  assessment: { id, jobId, revision },
}: {
  assessment: Assessment;
}): ReactNode {
  const requestConfirmation = useConfirmation();
  const enqueueMutations = useEnqueueMutations();

  async function reviseAssessment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Revise this assessment?',
      message:
        'You get a draft copy with any reported hazards added. The crew works to this one until the copy is signed off, then needs a new briefing.',
      confirmLabel: 'Start revision',
      tone: 'ok',
      glyph: FilePenLine,
    });
    if (isConfirmed && (await enqueueMutations([{ type: 'reviseAssessment', payload: { id } }]))) {
      router.setParams({ id: getAssessmentId(jobId, revision + 1) });
    }
  }

  return (
    <Button
      label="Revise"
      glyph={FilePenLine}
      variant="card"
      size="standard"
      onPress={reviseAssessment}
    />
  );
}

interface SignedAssessmentProps {
  assessment: Assessment;
  hazards: readonly Hazard[];
}

export function SignedAssessment({ assessment, hazards }: SignedAssessmentProps): ReactNode {
  const { id, jobId } = assessment;
  const member = useCurrentMember();
  const signOffText = useSignOffText(assessment);
  const revisions = useRecordsWhere('assessment', 'jobId', jobId);
  const latestRevision = findLatestRevision(revisions) ?? assessment;
  const isLatest = latestRevision.id === id;
  const isSuperseded = findLatestSignedRevision(revisions)?.id !== id;

  const footer = (
    <Button
      label={isSuperseded ? 'See who was briefed' : 'Brief the crew'}
      glyph={Megaphone}
      variant={isSuperseded ? 'outlined' : 'primary'}
      onPress={() => router.navigate(`/briefing/${id}`)}
    />
  );
  const header = (
    <>
      <AssessmentHeading assessment={assessment} />
      <Notice tone="ok" glyph={Lock} title="Signed off and locked" message={signOffText} />
      {!isLatest && (
        <Notice
          tone="warning"
          message={
            isSuperseded
              ? 'A newer revision has replaced this one.'
              : 'A revision has been started. Work to this one until it’s signed off.'
          }
          action={{
            label: `Open revision ${latestRevision.revision}`,
            onPress: () => router.setParams({ id: latestRevision.id }),
          }}
        />
      )}
    </>
  );
  const summary = (
    <View style={styles.summary}>
      <RiskSummaryCard groups={listHazardGroups(assessment, hazards)} />
      <Columns minColumnWidth={170}>
        {!isSuperseded && <ReportHazardButton assessmentId={id} />}
        {isLatest && canSignAssessments(member) && <ReviseButton assessment={assessment} />}
      </Columns>
    </View>
  );

  return (
    <Screen
      title="Risk assessment"
      isScrollable={false}
      headerActions={<AssessmentMenu assessmentId={id} />}
      footer={footer}
    >
      <SignedContent
        assessment={assessment}
        hazards={hazards}
        isCurrent={!isSuperseded}
        header={header}
        summary={summary}
        footer={<EarlierRevisionsSection assessment={assessment} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.md } });
