import { useEffect, useEffectEvent, useState } from 'react';

import { useApiRequest, type RequestFailure } from '../../components/useApiRequest';
import type { AccountResponse } from '../../domain/api/accountSchemas';
import { useActiveSession } from '../../sync/sessionHooks';

interface AccountQuery {
  /** Null until a request succeeds. */
  account: AccountResponse | null;
  failure: RequestFailure | null;
  reloadAccount: () => void;
}

/** Requests the signed-in user's account on mount. It is not stored on the phone. */
export function useAccount(): AccountQuery {
  const { session } = useActiveSession();
  const { sendRequest } = useApiRequest();
  const [account, setAccount] = useState<AccountResponse | null>(null);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  function loadAccount(): void {
    void sendRequest((api) => api.getAccount(session), {
      onSuccess: setAccount,
      onFailure: setFailure,
    });
  }

  function reloadAccount(): void {
    setFailure(null);
    loadAccount();
  }

  const loadOnMount = useEffectEvent(loadAccount);
  useEffect(() => loadOnMount(), []);

  return { account, failure, reloadAccount };
}
