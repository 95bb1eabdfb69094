import LogOut from 'lucide-react-native/icons/log-out';

import { useConfirmation, type Confirmation } from '../../components/overlays/confirmation';
import { formatCount } from '../../core/text';
import { useSessionState } from '../../sync/sessionHooks';
import { useUnsentChangeCount } from '../../sync/workspaceHooks';

function buildSignOutConfirmation(unsentCount: number): Confirmation {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message: 'You’ll need signal to sign in again. Reminders stop until you do.',
      confirmLabel: 'Sign out',
      tone: 'ok',
      glyph: LogOut,
    };
  }
  return {
    title: `Sign out with ${formatCount(unsentCount, 'unsent change')}?`,
    message: 'Your team won’t get that work until you sign in again on this phone, with signal.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
  };
}

/** Returns a function that signs a team's user out after a confirmation that counts unsent work. */
export function useSignOut(): () => Promise<void> {
  const signOut = useSessionState((state) => state.signOut);
  const unsentCount = useUnsentChangeCount();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    if (await requestConfirmation(buildSignOutConfirmation(unsentCount))) await signOut();
  };
}
