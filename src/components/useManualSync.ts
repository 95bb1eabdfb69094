import { useState } from 'react';

import { useWorkspace } from '../sync/workspaceHooks';

/** `isSyncing` covers only a sync started through `syncRecords`, not the automatic ones. */
export function useManualSync(): { isSyncing: boolean; syncRecords: () => Promise<void> } {
  const { syncEngine } = useWorkspace();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncRecords(): Promise<void> {
    setIsSyncing(true);
    await syncEngine.syncRecords();
    setIsSyncing(false);
  }

  return { isSyncing, syncRecords };
}
