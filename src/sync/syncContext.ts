import type { Session } from '../domain/api/accountSchemas';
import type { ApiFailure, ApiResult } from '../services/api/apiResult';
import type { AppServices } from '../services/appServices';
import type { PhotoStore } from '../stores/photoStore';
import type { TeamStore } from '../stores/teamStore';
import type { UnsavedWorkStore } from '../stores/unsavedWorkStore';

export type SyncServices = Pick<
  AppServices,
  | 'apiClient'
  | 'keyValueStorage'
  | 'tokenStorage'
  | 'fileStorage'
  | 'networkMonitor'
  | 'appStateMonitor'
  | 'clock'
  | 'generateId'
  | 'logError'
>;

/** The stores that belong to a user, whatever their team. */
export interface UserStores {
  photoStore: PhotoStore;
  unsavedWorkStore: UnsavedWorkStore;
}

export interface StorageContext extends UserStores {
  services: SyncServices;
}

export interface UserContext extends StorageContext {
  session: Session;
}

export interface SyncContext extends UserContext {
  teamStore: TeamStore;
  /** Aborted when the session closes, after which a response must change nothing. */
  signal: AbortSignal;
}

export type AccessLoss = 'unauthenticated' | 'not_a_member';

/** Ends a sync pass without changing the queue. */
export class SyncInterruptedError extends Error {
  readonly reason: AccessLoss | 'unreachable' | 'stopped';

  constructor(reason: SyncInterruptedError['reason']) {
    super(`sync interrupted: ${reason}`);
    this.name = 'SyncInterruptedError';
    this.reason = reason;
  }
}

function getInterruptionReason(failure: ApiFailure): AccessLoss | 'unreachable' {
  if (failure.kind === 'unreachable') return 'unreachable';
  const { code } = failure;
  return code === 'unauthenticated' || code === 'not_a_member' ? code : 'unreachable';
}

/** Returns the data of `result`, or throws `SyncInterruptedError`. */
export function requireResponse<Data>({ signal }: SyncContext, result: ApiResult<Data>): Data {
  if (signal.aborted) throw new SyncInterruptedError('stopped');
  if (result.kind !== 'ok') throw new SyncInterruptedError(getInterruptionReason(result));
  return result.data;
}
