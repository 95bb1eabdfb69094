import { useFormatter } from '../../components/useFormatter';
import { useCurrentDate } from '../../stores/clockStore';
import { useTable } from '../../sync/workspaceHooks';
import { describeCrewConflict, listCrewConflicts, type CrewBooking } from './crew';

/** Returns one sentence per appointment that conflicts with `booking`, or null when none does. */
export function useCrewConflictMessage(booking: CrewBooking): string | null {
  const appointment = useTable('appointment');
  const job = useTable('job');
  const member = useTable('member');
  const formatter = useFormatter();
  const currentDate = useCurrentDate();

  const conflicts = listCrewConflicts({ appointment, job, member }, booking);
  if (conflicts.length === 0) return null;
  return conflicts
    .map((conflict) => describeCrewConflict(conflict, formatter, currentDate))
    .join('\n');
}
