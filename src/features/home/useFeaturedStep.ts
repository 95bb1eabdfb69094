import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import type { Job } from '../../domain/records/job';
import { useRecordsWhere } from '../../sync/workspaceHooks';
import { useOpenAssessment } from '../assessments';
import { useJobNextStep } from '../jobs';

/** Returns the job's next step, or the risk assessment when that blocks the start of work. */
export function useFeaturedStep(job: Job): ReturnType<typeof useJobNextStep> {
  const nextStep = useJobNextStep(job);
  const assessments = useRecordsWhere('assessment', 'jobId', job.id);
  const openAssessment = useOpenAssessment();
  const hasSignedAssessment = assessments.some(({ status }) => status === 'signed');
  if (job.status !== 'scheduled' || hasSignedAssessment) return nextStep;

  return {
    label: assessments.length === 0 ? 'Start risk assessment' : 'Finish risk assessment',
    glyph: ClipboardCheck,
    onPress: () => openAssessment(job.id),
  };
}
