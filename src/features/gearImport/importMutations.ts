import { groupBy } from '../../core/collections';
import { normalizeForSearch } from '../../core/text';
import type { IsoDate } from '../../domain/dates';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { Mutation, Payloads } from '../../domain/mutations/mutation';
import type { Member } from '../../domain/records/team';
import type { GearRow } from './parser/gearRow';

type ImportedInspection = Omit<Payloads['importGearItem']['inspections'][number], 'id'>;

interface ImportContext {
  activeMembers: readonly Member[];
  currentDate: IsoDate;
  generateId: () => string;
}

const UNDATED_QUARANTINE_NOTE = 'Marked as quarantined in the imported file.';

function buildLastInspection(row: GearRow): ImportedInspection | null {
  if (row.lastInspectedAt === null) return null;
  // Without a result, the row's status is the only evidence of how the inspection went.
  const isUndatedQuarantine = row.status === 'quarantined' && row.quarantinedAt === null;
  const isImpliedFailure = row.lastResult === null && isUndatedQuarantine;
  return {
    date: row.lastInspectedAt,
    result: isImpliedFailure ? 'fail' : (row.lastResult ?? 'pass'),
    inspectorName: row.inspectorName,
    notes:
      row.inspectionNotes ??
      (isImpliedFailure ? (row.quarantineReason ?? UNDATED_QUARANTINE_NOTE) : ''),
  };
}

/** Returns the failure that quarantines the item, unless `lastInspection` is that failure. */
function buildFailure(
  row: GearRow,
  lastInspection: ImportedInspection | null,
  currentDate: IsoDate,
): ImportedInspection | null {
  const { quarantinedAt, quarantinedBy: inspectorName, quarantineReason } = row;
  const date = quarantinedAt ?? lastInspection?.date ?? currentDate;
  if (lastInspection?.result === 'fail' && lastInspection.date === date) return null;

  if (quarantinedAt !== null) {
    // A failure since the last full inspection was found in use, and must not move the due date.
    const kind = lastInspection !== null && date < lastInspection.date ? 'imported' : 'pre_use';
    return { kind, date, result: 'fail', inspectorName, notes: quarantineReason ?? '' };
  }
  if (row.status !== 'quarantined') return null;
  const notes = quarantineReason ?? row.inspectionNotes ?? UNDATED_QUARANTINE_NOTE;
  return { date, result: 'fail', inspectorName, notes };
}

/** A name that matches no member, or several, is kept in the notes. */
function resolveHolder(
  { issuedToName, notes }: GearRow,
  membersByName: Map<string, Member[]>,
): { issuedToId: string | null; notes: string | null } {
  if (issuedToName === null) return { issuedToId: null, notes };
  const [member, ...otherMembers] = membersByName.get(normalizeForSearch(issuedToName)) ?? [];
  if (member !== undefined && otherMembers.length === 0) return { issuedToId: member.id, notes };

  const extendedNotes = `${notes ?? ''}\nIssued to ${issuedToName}`.trim();
  return { issuedToId: null, notes: extendedNotes.slice(0, MAX_NOTE_LENGTH) };
}

export function buildImportMutations(
  rows: readonly GearRow[],
  { activeMembers, currentDate, generateId }: ImportContext,
): Mutation[] {
  const membersByName = groupBy(activeMembers, ({ displayName }) =>
    normalizeForSearch(displayName),
  );

  function buildRowMutations(row: GearRow): Mutation[] {
    const gearId = generateId();
    const lastInspection = buildLastInspection(row);
    const inspections = [lastInspection, buildFailure(row, lastInspection, currentDate)]
      .filter((inspection) => inspection !== null)
      .map((inspection) => ({ ...inspection, id: generateId() }));
    // The payload schema drops the row's fields that are not the item's.
    const itemMutation: Mutation = {
      type: 'importGearItem',
      payload: {
        ...row,
        ...resolveHolder(row, membersByName),
        id: gearId,
        isRetired: row.status === 'retired',
        inspections,
      },
    };
    if (row.lastServicedAt === null) return [itemMutation];

    const service = {
      id: generateId(),
      gearId,
      date: row.lastServicedAt,
      servicedBy: row.servicedBy ?? 'Not recorded',
      notes: row.serviceNotes ?? 'From the imported file.',
    };
    return [itemMutation, { type: 'addGearService', payload: service }];
  }

  return rows.flatMap(buildRowMutations);
}
