import type { Formatter } from '../../core/formatter';
import { toLocalDate, type IsoInstant } from '../../domain/dates';
import type { Team } from '../../domain/records/team';
import type { RecordSet } from '../../domain/recordSet';

/** Everything that an export reads. */
export interface ExportContext {
  records: RecordSet;
  team: Team;
  /** False for a member. */
  canSeePrices: boolean;
  /** `team.emergencyNumber`, or the regional default when that is null. */
  emergencyNumber: string;
  currentTime: IsoInstant;
  formatter: Formatter;
}

export function formatExportDate({ formatter, currentTime }: ExportContext): string {
  return formatter.formatDate(toLocalDate(currentTime));
}

/** Returns the existing rows with `ids`, in that order, or every row when `ids` is omitted. */
export function selectRows<Row>(table: ReadonlyMap<string, Row>, ids?: readonly string[]): Row[] {
  if (ids === undefined) return Array.from(table.values());
  return Array.from(new Set(ids), (id) => table.get(id)).filter((row) => row !== undefined);
}

export function findMemberName(records: RecordSet, memberId: string | null): string | undefined {
  return memberId === null ? undefined : records.member.get(memberId)?.displayName;
}
