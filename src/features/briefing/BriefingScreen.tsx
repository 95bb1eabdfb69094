import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { joinDetails } from '../../core/text';
import type { Assessment } from '../../domain/records/assessment';
import type { Job } from '../../domain/records/job';
import { findLatestSignedRevision } from '../../domain/rules/assessmentRevisions';
import { useCurrentMember, useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { ReportHazardButton, SignedContent } from '../assessments';
import { AttendanceSection } from './AttendanceSection';
import { BriefingActions } from './BriefingActions';
import { useAttendance } from './useAttendance';

function InstructionNotice({ isBriefed }: { isBriefed: boolean }): ReactNode {
  return isBriefed ? (
    <Notice
      tone="ok"
      glyph={Check}
      message="You’ve been briefed. Others can confirm on their own phone, or sign on this one."
    />
  ) : (
    <Notice
      glyph={Megaphone}
      message="Read this aloud. Then everyone confirms on their own phone, or signs on this one."
    />
  );
}

function Briefing({ assessment, job }: { assessment: Assessment; job: Job }): ReactNode {
  const hazards = useRecordsWhere('hazard', 'assessmentId', assessment.id);
  const revisions = useRecordsWhere('assessment', 'jobId', job.id);
  const { acknowledgements, unbriefedCrew } = useAttendance(assessment);
  const member = useCurrentMember();
  const currentRevision = findLatestSignedRevision(revisions) ?? assessment;
  const isCurrent = currentRevision.id === assessment.id;
  const isBriefed = acknowledgements.some(({ memberId }) => memberId === member.id);
  const footer = isCurrent && (
    <BriefingActions assessmentId={assessment.id} isBriefed={isBriefed} />
  );
  const header = (
    <>
      <View>
        <AppText variant="largeTitle" role="heading" numberOfLines={3}>
          {job.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {joinDetails(revisions.length > 1 && `Revision ${assessment.revision}`, job.siteAddress)}
        </AppText>
      </View>
      {isCurrent ? (
        <InstructionNotice isBriefed={isBriefed} />
      ) : (
        <Notice
          tone="warning"
          message="The risk assessment has been revised since this briefing."
          action={{
            label: 'Open the new briefing',
            onPress: () => router.setParams({ assessmentId: currentRevision.id }),
          }}
        />
      )}
    </>
  );

  return (
    <Screen title="Crew briefing" isScrollable={false} footer={footer}>
      <SignedContent
        assessment={assessment}
        hazards={hazards}
        isCurrent={isCurrent}
        header={header}
        footer={
          <>
            {isCurrent && <ReportHazardButton assessmentId={assessment.id} />}
            <AttendanceSection
              acknowledgements={acknowledgements}
              unbriefedCrew={isCurrent ? unbriefedCrew : []}
            />
          </>
        }
      />
    </Screen>
  );
}

export function BriefingScreen(): ReactNode {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const assessment = useRecord('assessment', assessmentId);
  const job = useRecord('job', assessment?.jobId);
  if (!assessment || !job) return <DeletedRecordScreen title="Briefing" />;
  if (assessment.status === 'draft') return <Redirect href={`/assessments/${assessmentId}`} />;
  return <Briefing key={assessmentId} assessment={assessment} job={job} />;
}
