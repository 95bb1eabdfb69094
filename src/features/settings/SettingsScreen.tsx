import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { DeferredContent } from '../../components/DeferredContent';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { Section } from '../../components/Section';
import { useServices } from '../../services/servicesContext';
import { useActiveMembers, useTeam } from '../../sync/workspaceHooks';
import { AlertStatusSection } from '../reminders';
import { AccountSection } from './AccountSection';
import { InviteCodeSection } from './InviteCodeSection';
import { MemberList } from './MemberList';
import { PreferencesSection } from './PreferencesSection';
import { SyncSection } from './SyncSection';
import { TeamSection } from './TeamSection';

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  // The server sends `inviteCode` only to the owner.
  const { name, inviteCode } = useTeam();
  const members = useActiveMembers();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen title="Team & settings" refreshControl={refreshControl}>
      <AppText variant="largeTitle" role="heading" numberOfLines={3}>
        {name}
      </AppText>
      <Section title={`Members · ${members.length}`}>
        <MemberList members={members} />
      </Section>
      {inviteCode !== null && <InviteCodeSection teamName={name} inviteCode={inviteCode} />}
      <DeferredContent>
        <TeamSection />
        <PreferencesSection />
        <AlertStatusSection />
        <SyncSection />
        <AccountSection />
        <AppText variant="secondary" isCentered>
          Throwline {appVersion}
        </AppText>
      </DeferredContent>
    </Screen>
  );
}
