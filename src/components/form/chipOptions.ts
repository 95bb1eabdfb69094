import { useActiveMembers } from '../../sync/workspaceHooks';
import type { ChipOption } from '../Chips';

export function listEnumOptions<Value extends string | number>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): ChipOption<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** Returns one option per active member. The value is the member's id. */
export function useMemberOptions(): ChipOption<string>[] {
  return useActiveMembers().map(({ id, displayName }) => ({ value: id, label: displayName }));
}
