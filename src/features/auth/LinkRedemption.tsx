import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { PendingRequestScreen } from '../../components/screen/PendingRequestScreen';
import { useApiRequest, type RequestFailure } from '../../components/useApiRequest';
import type { RedeemLinkResponse } from '../../domain/api/accountSchemas';

interface LinkRedemptionProps {
  linkToken: string;
  onRedeemed: (response: RedeemLinkResponse) => Promise<void>;
  onExpired: () => void;
}

/** Redeems `linkToken` on mount. */
export function LinkRedemption({
  linkToken,
  onRedeemed,
  onExpired,
}: LinkRedemptionProps): ReactNode {
  const { sendRequest } = useApiRequest();
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  function handleFailure(newFailure: RequestFailure): void {
    const isTokenUnusable = ['link_expired', 'invalid_request'].includes(newFailure.code);
    if (isTokenUnusable) onExpired();
    else setFailure(newFailure);
  }

  function redeemToken(): void {
    void sendRequest((api) => api.redeemSignInLink({ linkToken }), {
      onSuccess: onRedeemed,
      onFailure: handleFailure,
    });
  }

  function retryRedemption(): void {
    setFailure(null);
    redeemToken();
  }

  const redeemOnMount = useEffectEvent(redeemToken);
  useEffect(() => redeemOnMount(), []);

  return (
    <PendingRequestScreen
      title="Sign-in link"
      pendingTitle="Signing you in"
      failure={failure}
      onRetry={retryRedemption}
    />
  );
}
