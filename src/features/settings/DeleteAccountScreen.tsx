import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FormIntro } from '../../components/form/FormIntro';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { formatCount } from '../../core/text';
import {
  useActiveMembers,
  useIsOwner,
  useTeam,
  useUnsentChangeCount,
} from '../../sync/workspaceHooks';
import { useAccountDeletion } from '../account';
import { MemberList } from './MemberList';
import { SettingsRow } from './SettingsRow';
import { TeamExportSection } from './TeamExportSection';
import { useTeamDeparture } from './useTeamActions';

const TITLE = 'Delete account';

export function DeleteAccountScreen(): ReactNode {
  const teamName = useTeam().name;
  const isOwner = useIsOwner();
  const nonOwners = useActiveMembers().filter(({ role }) => role === 'member');
  const unsentCount = useUnsentChangeCount();
  const { isDeleting, deleteAccount } = useAccountDeletion();
  const teamDeparture = useTeamDeparture();

  if (isOwner && nonOwners.length > 0) {
    return (
      <Screen title={TITLE}>
        <FormIntro
          title="Hand the team over first"
          message={`${teamName} has other members, so it needs an owner. Once it has a new one, you can delete your account here.`}
        />
        <Section title="Choose the new owner">
          <MemberList members={nonOwners} />
        </Section>
      </Screen>
    );
  }

  const footer = (
    <Button
      label="Delete my account"
      variant="danger"
      glyph={Trash}
      isBusy={isDeleting}
      onPress={() => deleteAccount(isOwner ? teamName : undefined)}
    />
  );
  if (isOwner) {
    return (
      <Screen title={TITLE} footer={footer}>
        <FormIntro
          title="Your team goes too"
          message={`You’re the only person in ${teamName}. Its clients, jobs, risk assessments, gear records, photos and invoices will be deleted for good.`}
        />
        <TeamExportSection />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} footer={footer}>
      <FormIntro
        title="You’ll leave the team"
        message={`You’ll be signed out on every phone and your tasks will be unassigned. ${teamName} keeps the records that you signed or inspected, with your name on them.`}
      />
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={formatCount(unsentCount, 'unsent change')}
          message="Wait for this phone to sync first, or your team won’t get that work."
        />
      )}
      <Section title="Or keep your account">
        <RowGroup>
          <SettingsRow
            title="Just leave the team"
            subtitle="You can then join another or start your own"
            glyph={DoorOpen}
            {...teamDeparture}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
