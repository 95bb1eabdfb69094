import { sortBy } from '../core/collections';
import type { IsoInstant } from '../domain/dates';
import type { Mutation } from '../domain/mutations/mutation';
import type { KeyValueStorage } from '../services/storageServices';
import { createItemStorage, type ItemStorage } from './itemStorage';
import { getTeamKeyPrefix, type TeamScope } from './storageKeys';

export interface QueuedMutation {
  id: string;
  /** Orders the queue. The phone's clock cannot, because it may move backwards. */
  sequence: number;
  queuedAt: IsoInstant;
  mutation: Mutation;
}

/** `loadItems` returns the queue in order. */
export function createMutationQueueStorage(
  storage: KeyValueStorage,
  scope: TeamScope,
): ItemStorage<QueuedMutation> {
  const items = createItemStorage<QueuedMutation>(storage, `${getTeamKeyPrefix(scope)}queue/`);
  return {
    ...items,
    loadItems: async () => sortBy(await items.loadItems(), ({ sequence }) => sequence),
  };
}
