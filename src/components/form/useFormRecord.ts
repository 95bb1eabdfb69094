import { useState } from 'react';

import type { EntityName } from '../../domain/records/entities';
import type { RowByTable } from '../../domain/recordSet';
import { useRecord } from '../../sync/workspaceHooks';

/**
 * Like `useRecord`, but returns the initial record after its deletion, so that the form stays
 * mounted with its input. Save that input with `useSaveInput`.
 */
export function useFormRecord<E extends EntityName>(
  entity: E,
  id: string | undefined,
): RowByTable[E] | undefined {
  const record = useRecord(entity, id);
  const [initialRecord] = useState(record);
  return record ?? initialRecord;
}
