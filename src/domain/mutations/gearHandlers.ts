import { RuleError } from '../errors';
import { createDeletion, createUpsert, type RecordChange } from '../records/entities';
import type { GearItem } from '../records/gear';
import { listWhere, type RecordSet } from '../recordSet';
import { canResolveFailure } from '../rules/gearStatus';
import type { MutationContext, Payloads } from './mutation';
import { findEditableRecord, requireRecord, requireUnusedId } from './preconditions';
import { completeRecord, deleteRecord, dropRemovedMember } from './recordEdits';

function mergeGearItem(
  records: RecordSet,
  payload: Payloads['saveGearItem'],
  { actor, currentTime }: MutationContext,
): GearItem {
  const gearItem = completeRecord('gearItem', {
    teamId: actor.teamId,
    createdAt: currentTime,
    ...findEditableRecord(records, 'gearItem', payload.id),
    ...payload,
  });
  return { ...gearItem, issuedToId: dropRemovedMember(records, gearItem.issuedToId) };
}

export function saveGearItem(
  records: RecordSet,
  payload: Payloads['saveGearItem'],
  context: MutationContext,
): RecordChange[] {
  return [createUpsert('gearItem', mergeGearItem(records, payload, context))];
}

/** Adds the item and its state in one mutation, so that a quarantined item is never briefly OK. */
export function importGearItem(
  records: RecordSet,
  { isRetired, inspections, ...fields }: Payloads['importGearItem'],
  context: MutationContext,
): RecordChange[] {
  requireUnusedId(records, 'gearItem', fields.id);
  inspections.forEach(({ id }) => requireUnusedId(records, 'gearInspection', id));

  const retiredAt = isRetired ? context.currentTime : null;
  const importedInspections = inspections.map((inspection) =>
    completeRecord('gearInspection', {
      ...inspection,
      gearId: fields.id,
      kind: inspection.kind ?? 'imported',
      recordedAt: context.currentTime,
    }),
  );
  return [
    createUpsert('gearItem', { ...mergeGearItem(records, fields, context), retiredAt }),
    ...importedInspections.map((inspection) => createUpsert('gearInspection', inspection)),
  ];
}

export function retireGearItem(
  records: RecordSet,
  { id }: Payloads['retireGearItem'],
  { currentTime }: MutationContext,
): RecordChange[] {
  const gearItem = requireRecord(records, 'gearItem', id);
  if (gearItem.retiredAt !== null) return [];
  return [createUpsert('gearItem', { ...gearItem, retiredAt: currentTime })];
}

export function deleteGearItem(
  records: RecordSet,
  { id }: Payloads['deleteGearItem'],
): RecordChange[] {
  const inspectionCount = listWhere(records.gearInspection, 'gearId', id).length;
  if (inspectionCount > 0) {
    throw new RuleError(
      'gear_has_inspections',
      `gearItem ${id} has ${inspectionCount} inspections and can only be retired`,
    );
  }
  const serviceDeletions = listWhere(records.gearService, 'gearId', id).map((service) =>
    createDeletion('gearService', service.id),
  );
  return [...serviceDeletions, ...deleteRecord(records, 'gearItem', id)];
}

export function addGearInspection(
  records: RecordSet,
  payload: Payloads['addGearInspection'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  requireRecord(records, 'gearItem', payload.gearId);
  requireUnusedId(records, 'gearInspection', payload.id);

  const isOutsideExaminer = payload.inspectorId === null && Boolean(payload.inspectorName);
  const inspector = isOutsideExaminer
    ? null
    : requireRecord(records, 'member', payload.inspectorId ?? actor.id);
  const inspection = completeRecord('gearInspection', {
    ...payload,
    kind: payload.kind ?? 'periodic',
    inspectorId: inspector?.id ?? null,
    inspectorName: inspector?.displayName ?? payload.inspectorName,
    recordedAt: currentTime,
  });
  const resolvedFailureIds = inspection.resolvedFailureIds.filter((failureId) => {
    const failure = records.gearInspection.get(failureId);
    return failure !== undefined && canResolveFailure(inspection, failure);
  });
  return [createUpsert('gearInspection', { ...inspection, resolvedFailureIds })];
}

export function addGearService(
  records: RecordSet,
  payload: Payloads['addGearService'],
): RecordChange[] {
  requireRecord(records, 'gearItem', payload.gearId);
  requireUnusedId(records, 'gearService', payload.id);
  return [createUpsert('gearService', payload)];
}
