import { pullChanges, startPull, type PullProgress } from './pullChanges';
import { pushMutations } from './pushMutations';
import { dismissDownloadedEntries, recoverFromRestore } from './serverRestore';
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
    const { snapshot, mutationQueue, commitDownload } = context.teamStore.getState();
    // Handling a rejection reads the records, so a phone without them downloads first.
    const isPushDeferred = snapshot === null && mutationQueue.length > 0;
    const appliedMutationIds = isPushDeferred ? [] : await pushMutations(context);

    const initialProgress = interruptedPull ?? startPull(snapshot?.checkpoint ?? null);
    const download = await pullChanges(context, initialProgress, saveProgress);
    interruptedPull = null;
    if (snapshot === null) await dismissDownloadedEntries(context, download);

    const isServerRestored =
      snapshot !== null && snapshot.checkpoint.databaseEpoch !== download.checkpoint.databaseEpoch;
    if (isServerRestored) await recoverFromRestore(context, snapshot, download);
    else await commitDownload(download, appliedMutationIds);

    if (isServerRestored || isPushDeferred) await syncRecords();
  };
}
