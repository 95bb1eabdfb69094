import type { SyncCheckpoint } from '../db/recordStorage';
import type { RecordChange } from '../domain/records/entities';
import type { Download } from '../stores/teamStore';
import { requireResponse, type SyncContext } from './syncContext';

/** The pages of a pull that has not reached its last page. A retry continues from them. */
export interface PullProgress {
  changes: RecordChange[];
  /** Null before the first page of a full download. */
  checkpoint: SyncCheckpoint | null;
  isFull: boolean;
}

export function startPull(checkpoint: SyncCheckpoint | null): PullProgress {
  return { changes: [], checkpoint, isFull: checkpoint === null };
}

/**
 * Pulls to the last page. It starts again from zero when the user's role or the database epoch
 * differs from the checkpoint's, because the records held so far then no longer match the server.
 */
export async function pullChanges(
  context: SyncContext,
  initialProgress: PullProgress,
  onProgress?: (progress: PullProgress) => void,
): Promise<Download> {
  let progress = initialProgress;
  while (true) {
    const previous = progress.checkpoint;
    const since = previous?.cursor ?? 0;
    const result = await context.services.apiClient.pullChanges(context.session, since);
    const { changes, hasMore, ...checkpoint } = requireResponse(context, result);

    const canContinue =
      previous === null ||
      (previous.role === checkpoint.role && previous.databaseEpoch === checkpoint.databaseEpoch);
    if (!canContinue) {
      progress = startPull(null);
      continue;
    }

    const download = { ...progress, checkpoint, changes: progress.changes.concat(changes) };
    if (!hasMore) return download;
    progress = download;
    onProgress?.(progress);
  }
}
