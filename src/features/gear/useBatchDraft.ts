import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../services/servicesContext';
import { useWorkspace } from '../../sync/workspaceHooks';
import { createBatchDraftStore, type BatchDraftState } from './batchDraftStore';

/** Reads this phone's unfinished batch inspection each time the screen gains focus. */
export function useBatchDraft(): BatchDraftState {
  const services = useServices();
  const { scope } = useWorkspace();
  const [store] = useState(() => createBatchDraftStore(services, scope));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) void store.getState().loadDraft();
  }, [isFocused, store]);

  return useStore(store);
}
