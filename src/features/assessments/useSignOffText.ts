import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import type { Assessment } from '../../domain/records/assessment';
import { useCurrentDate } from '../../stores/clockStore';

/** Returns "Sam Birch · Today, 07:35", or an empty string for a draft. */
export function useSignOffText({ signedByName, signedAt }: Assessment): string {
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  return joinDetails(signedByName, signedAt && formatDayAndTime(signedAt, currentDate));
}
