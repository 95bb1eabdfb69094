import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { useConfirmation, type Confirmation } from '../../components/overlays/confirmation';
import { Section } from '../../components/Section';
import { formatCount } from '../../core/text';
import { useActiveSession, useSessionState } from '../../sync/sessionHooks';
import { useCurrentMember, useUnsentChangeCount } from '../../sync/workspaceHooks';
import { DisplayNameSheet } from './DisplayNameSheet';
import { SettingsRow } from './SettingsRow';
import { useTeamDeparture } from './useTeamActions';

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

export function AccountSection(): ReactNode {
  const { email } = useActiveSession().session;
  const { displayName, role } = useCurrentMember();
  const signOut = useSessionState((state) => state.signOut);
  const unsentCount = useUnsentChangeCount();
  const requestConfirmation = useConfirmation();
  const teamDeparture = useTeamDeparture();
  const [isEditingName, setIsEditingName] = useState(false);

  async function confirmSignOut(): Promise<void> {
    if (await requestConfirmation(buildSignOutConfirmation(unsentCount))) await signOut();
  }

  return (
    <Section title="Your account">
      <RowGroup>
        <SettingsRow
          title="Your name"
          subtitle={displayName}
          glyph={User}
          onPress={() => setIsEditingName(true)}
        />
        <SettingsRow
          title="Change password"
          glyph={KeyRound}
          onPress={() => router.navigate('/password-edit')}
        />
        <SettingsRow title="Sign out" subtitle={email} glyph={LogOut} onPress={confirmSignOut} />
      </RowGroup>
      <RowGroup>
        {role === 'member' && (
          <SettingsRow title="Leave the team" glyph={DoorOpen} tone="danger" {...teamDeparture} />
        )}
        <SettingsRow
          title="Delete my account"
          glyph={Trash}
          tone="danger"
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Section>
  );
}
