import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FormIntro } from '../../components/form/FormIntro';
import { useConfirmation } from '../../components/overlays/confirmation';
import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  type RedeemLinkResponse,
  type Session,
} from '../../domain/api/accountSchemas';
import { useServices } from '../../services/servicesContext';
import { useSessionState } from '../../sync/sessionHooks';
import { LinkRedemption } from './LinkRedemption';
import { LinkRequestForm } from './LinkRequestForm';
import { VerificationCodeForm } from './VerificationCodeForm';

export function SignInLinkScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string; token?: string; purpose?: 'reset' }>();
  const { apiClient } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const signedInEmail = useSessionState((state) => state.activeSession?.session.email);
  const startSession = useSessionState((state) => state.startSession);
  // Held in state, because the deep link replaces the route's parameters with `token` alone.
  const [email, setEmail] = useState(params.email ?? '');
  const [purpose] = useState(params.purpose);
  const [canEnterCode, setCanEnterCode] = useState(email !== '');
  const [expiredToken, setExpiredToken] = useState<string>();
  const { token } = params;

  async function rejectOtherAccount(session: Session, isPasswordCleared: boolean): Promise<void> {
    void apiClient.logOut(session);
    const passwordNote = isPasswordCleared
      ? ' Opening this one cleared that account’s password.'
      : '';
    await requestConfirmation({
      title: 'That link is for another account',
      message: `${session.email}\n\nTo use that account, sign out and ask for a new link.${passwordNote}`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
    navigation.getParent()?.goBack();
  }

  async function completeSignIn({
    isPasswordCleared,
    ...session
  }: RedeemLinkResponse): Promise<void> {
    if (signedInEmail && signedInEmail !== session.email) {
      return rejectOtherAccount(session, isPasswordCleared);
    }
    await startSession(session);
    const reason = isPasswordCleared ? 'cleared' : purpose;
    if (reason) router.push({ pathname: '/password-edit', params: { reason } });
  }

  function handleExpiry(): void {
    setExpiredToken(token);
    setCanEnterCode(false);
  }

  function showCodeForm(recipientEmail: string): void {
    setEmail(recipientEmail);
    setCanEnterCode(true);
  }

  const handlers = { onRedeemed: completeSignIn, onExpired: handleExpiry };
  if (token && token !== expiredToken) {
    return <LinkRedemption key={token} linkToken={token} {...handlers} />;
  }
  if (canEnterCode) return <VerificationCodeForm email={email} {...handlers} />;
  return (
    <LinkRequestForm
      title="Sign-in link"
      submitLabel="Email me a new link"
      initialEmail={email}
      onSent={showCodeForm}
    >
      <FormIntro
        title="That link has expired"
        message={`A link and its code work once, within ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. They also stop after a few wrong codes, or when a newer email is sent.`}
      />
    </LinkRequestForm>
  );
}
