import { useEffect, useEffectEvent, useState } from 'react';

import {
  useApiRequest,
  type ApiCall,
  type RequestFailure,
  type ResultHandlers,
} from './useApiRequest';

interface InitialRequest {
  /** Null while the request is pending and after it succeeds. */
  failure: RequestFailure | null;
  retryRequest: () => void;
}

/** Sends `call` once, on mount. */
export function useInitialRequest<Data>(
  call: ApiCall<Data>,
  { onSuccess, onFailure }: ResultHandlers<Data>,
): InitialRequest {
  const { sendRequest } = useApiRequest();
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  function handleFailure(newFailure: RequestFailure): void {
    setFailure(newFailure);
    onFailure?.(newFailure);
  }

  function startRequest(): void {
    void sendRequest(call, { onSuccess, onFailure: handleFailure });
  }

  function retryRequest(): void {
    setFailure(null);
    startRequest();
  }

  const startOnMount = useEffectEvent(startRequest);
  useEffect(() => startOnMount(), []);

  return { failure, retryRequest };
}
