import { useRef, useState } from 'react';

import { describeErrorCode } from '../core/errorMessages';
import type { ApiClient } from '../services/api/apiClient';
import type { ApiResult } from '../services/api/apiResult';
import { useServices } from '../services/servicesContext';
import { useSessionState } from '../sync/sessionHooks';
import { showErrorToast } from './overlays/toast';

const UNREACHABLE_MESSAGE = 'Can’t reach Throwline. Check your signal and try again.';

export interface RequestFailure {
  /** An `ErrorCode`, or `unreachable`. */
  code: string;
  /** User-facing text. */
  message: string;
}

export type ApiCall<Data> = (apiClient: ApiClient) => Promise<ApiResult<Data>>;

export interface ResultHandlers<Data> {
  /** The request stays pending until this resolves. */
  onSuccess: (data: Data) => void | Promise<void>;
  /** Defaults to an error toast. Not called for `unauthenticated` or `not_a_member`. */
  onFailure?: (failure: RequestFailure) => void;
}

interface ApiRequest {
  isPending: boolean;
  /** Resolves with whether `call` succeeded. Sends nothing while an earlier call is pending. */
  sendRequest: <Data>(call: ApiCall<Data>, handlers: ResultHandlers<Data>) => Promise<boolean>;
}

function showFailureToast({ message }: RequestFailure): void {
  showErrorToast(message);
}

/** For the few actions that wait for the server: sign-in, and team and account management. */
export function useApiRequest(): ApiRequest {
  const { apiClient } = useServices();
  const handleAccessLoss = useSessionState((state) => state.handleAccessLoss);
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before `isPending` renders.
  const isPendingRef = useRef(false);

  function updatePending(isNowPending: boolean): void {
    isPendingRef.current = isNowPending;
    setIsPending(isNowPending);
  }

  async function handleResult<Data>(
    result: ApiResult<Data>,
    { onSuccess, onFailure = showFailureToast }: ResultHandlers<Data>,
  ): Promise<boolean> {
    if (result.kind === 'ok') {
      await onSuccess(result.data);
    } else if (result.kind === 'unreachable') {
      onFailure({ code: 'unreachable', message: UNREACHABLE_MESSAGE });
    } else if (result.code === 'unauthenticated' || result.code === 'not_a_member') {
      await handleAccessLoss(result.code);
    } else {
      onFailure({ code: result.code, message: describeErrorCode(result.code) });
    }
    return result.kind === 'ok';
  }

  return {
    isPending,
    sendRequest: async (call, handlers) => {
      if (isPendingRef.current) return false;
      updatePending(true);
      return call(apiClient)
        .then((result) => handleResult(result, handlers))
        .finally(() => updatePending(false));
    },
  };
}
