import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { useActiveSession } from '../../sync/sessionHooks';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { useSignOut } from '../account';
import { DisplayNameSheet } from './DisplayNameSheet';
import { SettingsRow } from './SettingsRow';
import { useTeamDeparture } from './useTeamActions';

export function AccountSection(): ReactNode {
  const { email } = useActiveSession().session;
  const { displayName, role } = useCurrentMember();
  const confirmSignOut = useSignOut();
  const teamDeparture = useTeamDeparture();
  const [isEditingName, setIsEditingName] = useState(false);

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
