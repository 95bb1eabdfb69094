import { createUpsert, type RecordChange } from '../../../src/domain/records/entities';
import { getRecordKey } from '../../../src/domain/recordSet';
import type { TeamCounters } from '../teams/teamRepository';
import type { ChangeBatch, VersionedChange } from './recordRepository';

/** Returns the last change of each record, in the order of each record's first change. */
function collapseChanges(changes: RecordChange[]): RecordChange[] {
  const changeByKey = new Map(
    changes.map((change) => [getRecordKey(change.entity, change.id), change]),
  );
  return [...changeByKey.values()];
}

function formatInvoiceNumber(sequenceNumber: number): string {
  return `PF-${String(sequenceNumber).padStart(4, '0')}`;
}

/** Gives each changed record a unique version, and each new invoice the team's next number. */
export function buildChangeBatch(
  changes: RecordChange[],
  counters: TeamCounters,
  currentTime: Date,
): Pick<ChangeBatch, 'changes' | 'counters'> {
  let { version, invoiceCount } = counters;
  const versionedChanges: VersionedChange[] = [];

  for (let change of collapseChanges(changes)) {
    if (change.entity === 'invoice' && change.record?.number === null) {
      invoiceCount += 1;
      const number = formatInvoiceNumber(invoiceCount);
      change = createUpsert('invoice', { ...change.record, number });
    }
    version = Math.max(version + 1, currentTime.getTime());
    versionedChanges.push({ version, change });
  }
  return { changes: versionedChanges, counters: { version, invoiceCount } };
}
