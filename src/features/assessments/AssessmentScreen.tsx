import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { DraftAssessment } from './DraftAssessment';
import { SignedAssessment } from './SignedAssessment';

export function AssessmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const assessment = useRecord('assessment', id);
  const hazards = useRecordsWhere('hazard', 'assessmentId', id);
  if (assessment === undefined) return <DeletedRecordScreen title="Risk assessment" />;

  const Revision = assessment.status === 'signed' ? SignedAssessment : DraftAssessment;
  return <Revision key={id} assessment={assessment} hazards={hazards} />;
}
