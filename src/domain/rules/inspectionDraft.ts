import type { Mutation } from '../mutations/mutation';
import type { GearInspection } from '../records/gear';

/** An unfinished inspection of several items with one date and inspector. */
export interface InspectionDraft extends Pick<
  GearInspection,
  'date' | 'inspectorId' | 'inspectorName'
> {
  kind: 'periodic' | 'pre_use';
  /** The inspection ids are fixed from the start, so no item can be recorded twice. */
  items: { gearId: string; inspectionId: string }[];
}

/** A result that is not queued yet. `id` is the item's `inspectionId`. */
export type DraftResult = Pick<GearInspection, 'id' | 'result' | 'notes' | 'resolvedFailureIds'>;

export function buildInspectionMutation(
  { kind, date, inspectorId, inspectorName }: InspectionDraft,
  gearId: string,
  finding: DraftResult,
): Mutation<'addGearInspection'> {
  return {
    type: 'addGearInspection',
    payload: { ...finding, gearId, kind, date, inspectorId, inspectorName },
  };
}

/** Returns a mutation for each item of `draft` that has one of `results`. */
export function listDraftMutations(
  draft: InspectionDraft,
  results: readonly DraftResult[],
): Mutation<'addGearInspection'>[] {
  const resultById = new Map(results.map((result) => [result.id, result]));
  return draft.items.flatMap(({ gearId, inspectionId }) => {
    const result = resultById.get(inspectionId);
    return result ? buildInspectionMutation(draft, gearId, result) : [];
  });
}
