import { pullChanges, startPull, type PullProgress } from './pullChanges';
import { pushMutations } from './pushMutations';
import { keepRecordsLostInRestore } from './serverRestore';
import type { SyncContext } from './syncContext';

/** Returns a function that runs one pass: push, pull to the last page, store, dequeue. */
export function createRecordSync(
  context: SyncContext,
  onProgress: (downloadedRecordCount: number) => void,
): () => Promise<void> {
  let interruptedPull: PullProgress | null = null;

  function saveProgress(progress: PullProgress): void {
    interruptedPull = progress;
    onProgress(progress.changes.length);
  }

  return async function syncRecords(): Promise<void> {
    const appliedMutationIds = await pushMutations(context);

    const { snapshot, commitDownload } = context.teamStore.getState();
    const initialProgress = interruptedPull ?? startPull(snapshot?.checkpoint ?? null);
    const download = await pullChanges(context, initialProgress, saveProgress);
    interruptedPull = null;

    if (!snapshot || snapshot.checkpoint.databaseEpoch === download.checkpoint.databaseEpoch) {
      await commitDownload(download, appliedMutationIds);
      return;
    }

    // The restore may have undone the push above, so those mutations are sent again.
    await keepRecordsLostInRestore(context, snapshot, download);
    await commitDownload(download, []);
    await syncRecords();
  };
}
