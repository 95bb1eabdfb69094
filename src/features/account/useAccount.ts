import { useState } from 'react';

import type { RequestFailure } from '../../components/useApiRequest';
import { useInitialRequest } from '../../components/useInitialRequest';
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
  const [account, setAccount] = useState<AccountResponse | null>(null);
  const { failure, retryRequest } = useInitialRequest((api) => api.getAccount(session), {
    onSuccess: setAccount,
  });
  return { account, failure, reloadAccount: retryRequest };
}
