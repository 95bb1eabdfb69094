import { RuleError } from '../errors';
import { createUpsert, type RecordChange } from '../records/entities';
import { listWhere, type RecordSet } from '../recordSet';
import type { MutationContext, Payloads } from './mutation';
import { findEditableRecord } from './preconditions';
import { completeRecord, deleteRecord } from './recordEdits';

export function saveClient(
  records: RecordSet,
  payload: Payloads['saveClient'],
  { actor }: MutationContext,
): RecordChange[] {
  const storedClient = findEditableRecord(records, 'client', payload.id);
  const client = completeRecord('client', { ...storedClient, ...payload, teamId: actor.teamId });
  return [createUpsert('client', client)];
}

export function deleteClient(records: RecordSet, { id }: Payloads['deleteClient']): RecordChange[] {
  const jobCount = listWhere(records.job, 'clientId', id).length;
  const invoiceCount = listWhere(records.invoice, 'clientId', id).length;
  if (jobCount > 0 || invoiceCount > 0) {
    throw new RuleError(
      'client_in_use',
      `client ${id} has ${jobCount} jobs and ${invoiceCount} invoices`,
    );
  }
  return deleteRecord(records, 'client', id);
}
