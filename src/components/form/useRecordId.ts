import { useState } from 'react';

import { useServices } from '../../services/servicesContext';

/** Returns one id for the life of a form, so that saving twice cannot create two records. */
export function useRecordId(existingId?: string): string {
  const { generateId } = useServices();
  const [newId] = useState(generateId);
  return existingId ?? newId;
}
