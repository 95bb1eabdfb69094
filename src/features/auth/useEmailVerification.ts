import { router } from 'expo-router';

import { useApiRequest } from '../../components/useApiRequest';
import { useActiveSession, useSessionState } from '../../sync/sessionHooks';

interface EmailVerification {
  email: string;
  isPending: boolean;
  /** Mails a sign-in link and opens its code form. The user stays signed in meanwhile. */
  requestLink: () => Promise<void>;
}

export function useEmailVerification(): EmailVerification {
  const { email } = useActiveSession().session;
  const startEmailVerification = useSessionState((state) => state.startEmailVerification);
  const { isPending, sendRequest } = useApiRequest();

  async function requestLink(): Promise<void> {
    // Called before the request, so that the route guard has rendered by the time of `push`.
    startEmailVerification();
    await sendRequest((api) => api.requestSignInLink(email), {
      onSuccess: () => router.push({ pathname: '/sign-in-link', params: { email } }),
    });
  }

  return { email, isPending, requestLink };
}
