import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { showToast } from '../../components/overlays/toast';
import type { BriefingAcknowledgement } from '../../domain/records/assessment';
import { useServices } from '../../services/servicesContext';

type Attendee = Pick<BriefingAcknowledgement, 'memberId' | 'name' | 'signaturePath'>;

/** Returns a function that records one acknowledgement through `useSaveInput`. */
export function useAcknowledgeBriefing(
  assessmentId: string,
): (attendee: Attendee) => Promise<boolean> {
  const id = useRecordId();
  const { clock, haptics } = useServices();
  const saveInput = useSaveInput();

  return (attendee) => {
    const acknowledgedAt = clock.getCurrentTime().toISOString();
    const payload = { ...attendee, id, assessmentId, acknowledgedAt };
    return saveInput([{ type: 'acknowledgeBriefing', payload }], () => {
      haptics.playSuccess();
      showToast(`${attendee.name} is briefed`);
    });
  };
}
