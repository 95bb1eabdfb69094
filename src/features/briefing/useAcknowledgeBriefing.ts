import { useRecordId } from '../../components/form/useRecordId';
import { showToast } from '../../components/overlays/toast';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import type { BriefingAcknowledgement } from '../../domain/records/assessment';
import { useServices } from '../../services/servicesContext';

type Attendee = Pick<BriefingAcknowledgement, 'memberId' | 'name' | 'signaturePath'>;

/** Returns a function that records one acknowledgement and resolves with whether it was saved. */
export function useAcknowledgeBriefing(
  assessmentId: string,
): (attendee: Attendee) => Promise<boolean> {
  const id = useRecordId();
  const { clock, haptics } = useServices();
  const enqueueMutations = useEnqueueMutations();

  return async (attendee) => {
    const acknowledgedAt = clock.getCurrentTime().toISOString();
    const payload = { ...attendee, id, assessmentId, acknowledgedAt };
    if (!(await enqueueMutations([{ type: 'acknowledgeBriefing', payload }]))) return false;
    haptics.playSuccess();
    showToast(`${attendee.name} is briefed`);
    return true;
  };
}
