import type { Assessment } from '../../domain/records/assessment';
import { useCurrentDate } from '../../stores/clockStore';
import { useTable } from '../../sync/workspaceHooks';
import { getAttendance, type Attendance } from './attendance';

export function useAttendance(assessment: Assessment): Attendance {
  const briefingAcknowledgement = useTable('briefingAcknowledgement');
  const appointment = useTable('appointment');
  const member = useTable('member');
  const currentDate = useCurrentDate();
  return getAttendance({ briefingAcknowledgement, appointment, member }, assessment, currentDate);
}
