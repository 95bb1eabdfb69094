import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';
import { useShareSheet } from '../../components/useShareSheet';
import { buildInviteMessage, formatInviteCode } from './inviteCode';
import { useInviteCodeReplacement } from './useTeamActions';

interface InviteCodeSectionProps {
  teamName: string;
  inviteCode: string;
}

export function InviteCodeSection({ teamName, inviteCode }: InviteCodeSectionProps): ReactNode {
  const openShareSheet = useShareSheet();
  const replacement = useInviteCodeReplacement();

  function shareInviteCode(): void {
    openShareSheet((sharer) => sharer.shareText(buildInviteMessage(teamName, inviteCode)));
  }

  return (
    <Section title="Invite code">
      <Card>
        <AppText variant="largeTitle" isCentered selectable>
          {formatInviteCode(inviteCode)}
        </AppText>
        <AppText variant="secondary" isCentered>
          Anyone with this code can join your team.
        </AppText>
        <Columns minColumnWidth={150}>
          <Button label="Share code" size="standard" glyph={Share} onPress={shareInviteCode} />
          <Button
            label="Replace code"
            variant="outlined"
            size="standard"
            glyph={RefreshCw}
            {...replacement}
          />
        </Columns>
      </Card>
    </Section>
  );
}
