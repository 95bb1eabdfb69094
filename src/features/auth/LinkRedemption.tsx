import type { ReactNode } from 'react';

import { PendingRequestScreen } from '../../components/screen/PendingRequestScreen';
import { useInitialRequest } from '../../components/useInitialRequest';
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
  const { failure, retryRequest } = useInitialRequest(
    (api) => api.redeemSignInLink({ linkToken }),
    {
      onSuccess: onRedeemed,
      onFailure: ({ code }) => {
        if (code === 'link_expired' || code === 'invalid_request') onExpired();
      },
    },
  );

  return (
    <PendingRequestScreen
      title="Sign-in link"
      pendingTitle="Signing you in"
      failure={failure}
      onRetry={retryRequest}
    />
  );
}
