import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { useConfirmation, type Confirmation } from '../../components/overlays/confirmation';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { formatCount } from '../../core/text';
import type { Job, JobStatus, Task } from '../../domain/records/job';
import { listWhere } from '../../domain/recordSet';
import { findLatestSignedRevision } from '../../domain/rules/assessmentRevisions';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useWorkspace } from '../../sync/workspaceHooks';
import { useOpenAssessment } from '../assessments';
import { useConsentConfirmation } from '../treeProtection';

const ASSESSMENT_PROMPT: Confirmation = {
  title: 'Complete the site risk assessment first',
  message: 'Work can start once the assessment for this site is signed off.',
  confirmLabel: 'Open risk assessment',
  cancelLabel: 'Not now',
  glyph: ShieldAlert,
};

const CANCELLATION_CONFIRMATION: Confirmation = {
  title: 'Cancel this job?',
  message: 'A cancelled job can’t be reopened. Its records are kept, and its reminders stop.',
  confirmLabel: 'Cancel job',
  cancelLabel: 'Keep job',
  tone: 'danger',
  glyph: CircleX,
};

function createCompletionConfirmation(tasks: readonly Task[]): Confirmation {
  const openTaskCount = tasks.filter((task) => !task.done).length;
  const taskWarning =
    openTaskCount > 0 ? `It still has ${formatCount(openTaskCount, 'task')} to tick off. ` : '';
  return {
    title: 'Is this job finished?',
    message: `${taskWarning}Once it’s completed, only the owner can reopen it.`,
    confirmLabel: 'Mark as completed',
    cancelLabel: 'Not yet',
    tone: openTaskCount > 0 ? 'warning' : 'ok',
    glyph: CircleCheck,
  };
}

interface StatusChange {
  /** Shows the dialogs that `status` requires, and resolves with whether to proceed. */
  confirmStatus: (status: JobStatus) => Promise<boolean>;
  /** Calls `confirmStatus`, then saves. */
  changeStatus: (status: JobStatus) => Promise<void>;
}

export function useStatusChange(job: Job): StatusChange {
  const { haptics } = useServices();
  const currentDate = useCurrentDate();
  const { teamStore } = useWorkspace();
  const enqueueMutations = useEnqueueMutations();
  const requestConfirmation = useConfirmation();
  const confirmConsent = useConsentConfirmation();
  const openAssessment = useOpenAssessment();

  async function confirmWorkStart(): Promise<boolean> {
    const assessments = listWhere(teamStore.getState().records.assessment, 'jobId', job.id);
    if (findLatestSignedRevision(assessments)) {
      return confirmConsent(job, { startDate: currentDate, endDate: currentDate }, 'Start anyway');
    }
    haptics.playWarning();
    if (await requestConfirmation(ASSESSMENT_PROMPT)) await openAssessment(job.id);
    return false;
  }

  // "Complete job" replaces "Start work" on the same button, so a double tap would trigger it.
  function confirmCompletion(): Promise<boolean> {
    const tasks = listWhere(teamStore.getState().records.task, 'jobId', job.id);
    return requestConfirmation(createCompletionConfirmation(tasks));
  }

  async function confirmStatus(status: JobStatus): Promise<boolean> {
    switch (status) {
      case 'in_progress':
        return confirmWorkStart();
      case 'completed':
        return confirmCompletion();
      case 'cancelled':
        return requestConfirmation(CANCELLATION_CONFIRMATION);
      default:
        return true;
    }
  }

  async function changeStatus(status: JobStatus): Promise<void> {
    if (!(await confirmStatus(status))) return;
    await enqueueMutations([{ type: 'setJobStatus', payload: { id: job.id, status } }]);
  }

  return { confirmStatus, changeStatus };
}
