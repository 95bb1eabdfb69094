import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import type { Assessment } from '../../domain/records/assessment';
import { useCurrentDate } from '../../stores/clockStore';

/** Returns "Signed off by Sam Birch · Today, 07:35", or "Draft". */
export function useSignOffText({ signedByName, signedAt }: Assessment): string {
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  if (signedAt === null) return 'Draft';
  return joinDetails(`Signed off by ${signedByName}`, formatDayAndTime(signedAt, currentDate));
}
