import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSingleFlight } from '../core/singleFlight';
import type { SyncTimeStorage } from '../db/syncTimeStorage';
import type { IsoInstant } from '../domain/dates';
import { calculateRetryDelayMs } from './backoff';
import { downloadPhoto, syncPhotos } from './photoSync';
import { createRecordSync } from './recordSync';
import { SyncInterruptedError, type AccessLoss, type SyncContext } from './syncContext';

const POLL_INTERVAL_MS = 15_000;

export interface SyncStatus {
  /** Why the phone is not in step with the server, or null when it is. */
  problem: 'offline' | 'storage_failed' | 'access_lost' | null;
  /** Null until a sync has succeeded on this phone. */
  lastSyncedAt: IsoInstant | null;
  /** The size so far of a download that takes several pages. */
  downloadedRecordCount: number;
}

/** No method rejects: a failure shows in `statusStore` and is retried. */
export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  syncRecords: () => Promise<void>;
  syncPhotos: () => Promise<void>;
  downloadPhoto: (photoId: string) => Promise<void>;
  stopSync: () => void;
}

/** Syncs now, after each edit, on reconnect, on foreground and on a timer, until `stopSync`. */
export function startSyncEngine(
  dependencies: Omit<SyncContext, 'signal'>,
  { initialSyncTime, saveSyncTime }: SyncTimeStorage,
  onAccessLost: (reason: AccessLoss) => void,
): SyncEngine {
  const { services, teamStore } = dependencies;
  const abortController = new AbortController();
  const context = { ...dependencies, signal: abortController.signal };
  const statusStore = createStore<SyncStatus>(() => ({
    problem: null,
    lastSyncedAt: initialSyncTime,
    downloadedRecordCount: 0,
  }));
  const runRecordSync = createRecordSync(context, (downloadedRecordCount) =>
    statusStore.setState({ problem: null, downloadedRecordCount }),
  );

  let failureCount = 0;
  let isForeground = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Record sync reports lost signal and lost access, and starts photo sync again when it succeeds.
  function handlePhotoError(error: unknown): void {
    if (!(error instanceof SyncInterruptedError)) services.logError(error);
  }

  function handleRecordError(error: unknown): void {
    failureCount += 1;
    if (!(error instanceof SyncInterruptedError)) {
      services.logError(error);
      statusStore.setState({ problem: 'storage_failed' });
    } else if (error.reason === 'unreachable') {
      statusStore.setState({ problem: 'offline' });
    } else if (error.reason !== 'stopped') {
      statusStore.setState({ problem: 'access_lost' });
      onAccessLost(error.reason);
    }
  }

  function scheduleNextSync(): void {
    if (context.signal.aborted || !isForeground) return;
    const delayMs =
      failureCount === 0 ? POLL_INTERVAL_MS : calculateRetryDelayMs(failureCount, Math.random());
    timer = setTimeout(requestRecordSync, delayMs);
  }

  const requestPhotoSync = createSingleFlight(async () => {
    if (!context.signal.aborted) await syncPhotos(context).catch(handlePhotoError);
  });

  const requestRecordSync = createSingleFlight(async () => {
    if (context.signal.aborted) return;
    clearTimeout(timer);
    try {
      await runRecordSync();
      failureCount = 0;
      const isFirstSync = statusStore.getState().lastSyncedAt === initialSyncTime;
      const lastSyncedAt = services.clock.getCurrentTime().toISOString();
      statusStore.setState({ problem: null, lastSyncedAt, downloadedRecordCount: 0 });
      // Later times are stored on entering the background, so that an idle poll writes nothing.
      if (isFirstSync && !context.signal.aborted) await saveSyncTime(lastSyncedAt);
      void requestPhotoSync();
    } catch (error) {
      handleRecordError(error);
    }
    scheduleNextSync();
  });

  const unsubscribers = [
    teamStore.subscribe((state, previousState) => {
      if (state.mutationQueue.length > previousState.mutationQueue.length) void requestRecordSync();
    }),
    services.networkMonitor.subscribeToConnection((isConnected) => {
      if (isConnected) void requestRecordSync();
      else statusStore.setState({ problem: 'offline' });
    }),
    services.appStateMonitor.subscribeToForeground((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground) {
        void requestRecordSync();
      } else {
        clearTimeout(timer);
        void saveSyncTime(statusStore.getState().lastSyncedAt);
      }
    }),
  ];
  void requestRecordSync();

  return {
    statusStore,
    syncRecords: requestRecordSync,
    syncPhotos: requestPhotoSync,
    downloadPhoto: (photoId) => downloadPhoto(context, photoId).catch(handlePhotoError),
    stopSync() {
      abortController.abort();
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
