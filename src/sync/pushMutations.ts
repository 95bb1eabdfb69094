import type { QueuedMutation } from '../db/mutationQueueStorage';
import { MAX_PUSH_MUTATION_COUNT } from '../domain/limits';
import { measureMutationBytes } from '../domain/mutations/mutationSize';
import { handleRejectedMutation } from './rejectedMutations';
import { requireResponse, SyncInterruptedError, type SyncContext } from './syncContext';

// Far below the server's limit, so that a batch fits the request timeout on a weak signal.
const TARGET_BATCH_BYTES = 256 * 1024;

/** Returns the longest prefix of `mutations` within the limits, and at least one mutation. */
function takeBatch(mutations: readonly QueuedMutation[]): QueuedMutation[] {
  const batch: QueuedMutation[] = [];
  let batchBytes = 0;
  for (const queuedMutation of mutations.slice(0, MAX_PUSH_MUTATION_COUNT)) {
    batchBytes += measureMutationBytes(queuedMutation.mutation);
    if (batch.length > 0 && batchBytes > TARGET_BATCH_BYTES) break;
    batch.push(queuedMutation);
  }
  return batch;
}

async function pushBatch(context: SyncContext, batch: QueuedMutation[]): Promise<string[]> {
  const mutations = batch.map(({ id, mutation }) => ({ id, ...mutation }));
  const result = await context.services.apiClient.pushMutations(context.session, { mutations });
  const response = requireResponse(context, result);

  const acknowledgedIds = new Set(response.appliedMutationIds);
  const appliedIds = batch.map(({ id }) => id).filter((id) => acknowledgedIds.has(id));

  const rejection = 'rejectedMutationId' in response ? response : undefined;
  const rejectedMutation = batch.find(({ id }) => id === rejection?.rejectedMutationId);
  if (rejection && rejectedMutation) {
    await handleRejectedMutation(context, rejectedMutation, rejection.error.code);
  } else if (appliedIds.length === 0) {
    // The response belongs to another request.
    throw new SyncInterruptedError('unreachable');
  }
  return appliedIds;
}

/**
 * Sends the whole queue in order and returns the ids that the server applied. Those stay queued
 * until a pull has stored their result, so that the screen never shows the state before them.
 */
export async function pushMutations(context: SyncContext): Promise<string[]> {
  const appliedIds = new Set<string>();
  while (true) {
    const { mutationQueue } = context.teamStore.getState();
    const batch = takeBatch(mutationQueue.filter(({ id }) => !appliedIds.has(id)));
    if (batch.length === 0) return [...appliedIds];
    for (const id of await pushBatch(context, batch)) appliedIds.add(id);
  }
}
