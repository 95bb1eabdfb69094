import * as v from 'valibot';

import { parseInput } from '../errors';
import { createUpsert, type RecordChange } from '../records/entities';
import { invoiceFields, type Invoice } from '../records/invoice';
import type { Team } from '../records/team';
import { isDeleted, type RecordSet } from '../recordSet';
import { calculateInvoiceTotals } from '../rules/invoiceTotals';
import type { MutationContext, Payloads } from './mutation';
import { findEditableRecord, requireRecord } from './preconditions';
import { deleteRecord, parseRecord } from './recordEdits';

const invoiceFieldsSchema = v.object(invoiceFields);

function dropDeletedJob(records: RecordSet, jobId: string | null): string | null {
  if (jobId === null || isDeleted(records, 'job', jobId)) return null;
  return requireRecord(records, 'job', jobId).id;
}

/** Leaves `number` null on a new invoice; the server allocates it when it stores the change. */
export function completeInvoice(
  records: RecordSet,
  team: Team,
  payload: Payloads['saveInvoice'],
): Invoice {
  const storedInvoice = findEditableRecord(records, 'invoice', payload.id);
  const fields = parseInput(invoiceFieldsSchema, {
    taxRatePct: team.taxRatePct,
    ...storedInvoice,
    ...payload,
  });
  const client = requireRecord(records, 'client', fields.clientId);
  const isClientCopyKept =
    storedInvoice?.clientId === client.id && !payload.isClientRefreshRequested;

  return parseRecord('invoice', {
    ...fields,
    ...calculateInvoiceTotals(fields.lines, fields.taxRatePct),
    id: payload.id,
    teamId: team.id,
    jobId: dropDeletedJob(records, fields.jobId),
    number: storedInvoice?.number ?? null,
    currency: storedInvoice?.currency ?? team.currency,
    clientName: isClientCopyKept ? storedInvoice.clientName : client.name,
    clientAddress: isClientCopyKept ? storedInvoice.clientAddress : client.address,
  });
}

export function saveInvoice(
  records: RecordSet,
  payload: Payloads['saveInvoice'],
  { actor }: MutationContext,
): RecordChange[] {
  const team = requireRecord(records, 'team', actor.teamId);
  return [createUpsert('invoice', completeInvoice(records, team, payload))];
}

export function deleteInvoice(
  records: RecordSet,
  { id }: Payloads['deleteInvoice'],
): RecordChange[] {
  return deleteRecord(records, 'invoice', id);
}
