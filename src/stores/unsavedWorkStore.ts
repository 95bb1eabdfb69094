import { createStore, type StoreApi } from 'zustand/vanilla';

import { createItemStorage } from '../db/itemStorage';
import { getUserKeyPrefix } from '../db/storageKeys';
import type { IsoInstant } from '../domain/dates';
import type { Mutation } from '../domain/mutations/mutation';
import type { RecordChange } from '../domain/records/entities';
import type { KeyValueStorage } from '../services/storageServices';

export type UnsavedContent =
  /** A mutation that the server rejected, or that could no longer be sent. */
  | { kind: 'mutation'; mutation: Mutation }
  /** A record that the server lost in a restore, or whose photo did not reach the server. */
  | { kind: 'record'; change: RecordChange };

/** One row of the "Not saved" list. It stays until the user dismisses it. */
export interface UnsavedEntry {
  id: string;
  occurredAt: IsoInstant;
  /** An `ErrorCode`, `server_restored` or `photo_rejected`. */
  reasonCode: string;
  content: UnsavedContent;
  /** The names of the records that `content` refers to, which may be deleted later. */
  nameById: Record<string, string>;
  /** Whether `content` was also queued as a `reportHazard` mutation. */
  isHazardReported?: boolean;
}

export interface UnsavedWorkState {
  entries: readonly UnsavedEntry[];
  /** An entry replaces an earlier one with the same id. */
  addEntries: (entries: readonly UnsavedEntry[]) => Promise<void>;
  dismissEntries: (ids: readonly string[]) => Promise<void>;
}

export type UnsavedWorkStore = StoreApi<UnsavedWorkState>;

function omitEntries(entries: readonly UnsavedEntry[], ids: readonly string[]): UnsavedEntry[] {
  const omittedIds = new Set(ids);
  return entries.filter(({ id }) => !omittedIds.has(id));
}

/** The list belongs to the user, so it outlives their membership of a team. */
export async function openUnsavedWorkStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<UnsavedWorkStore> {
  const items = createItemStorage<UnsavedEntry>(storage, `${getUserKeyPrefix(userId)}unsaved/`);
  const storedEntries = await items.loadItems();

  return createStore<UnsavedWorkState>((setState) => ({
    entries: storedEntries,
    async addEntries(newEntries) {
      await items.saveItems(newEntries);
      const newIds = newEntries.map(({ id }) => id);
      setState(({ entries }) => ({ entries: [...omitEntries(entries, newIds), ...newEntries] }));
    },
    async dismissEntries(ids) {
      await items.removeItems(ids);
      setState(({ entries }) => ({ entries: omitEntries(entries, ids) }));
    },
  }));
}
