import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Signature from 'lucide-react-native/icons/signature';
import { useTransition, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { Member } from '../../domain/records/team';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { useAcknowledgeBriefing } from './useAcknowledgeBriefing';

interface BriefingActionsProps {
  assessmentId: string;
  unbriefedMembers: readonly Member[];
}

export function BriefingActions({
  assessmentId,
  unbriefedMembers,
}: BriefingActionsProps): ReactNode {
  const { id: memberId, displayName: name } = useCurrentMember();
  const acknowledgeBriefing = useAcknowledgeBriefing(assessmentId);
  const [isSaving, startSaving] = useTransition();
  const isBriefed = !unbriefedMembers.some((member) => member.id === memberId);

  async function saveAcknowledgement(): Promise<void> {
    await acknowledgeBriefing({ memberId, name, signaturePath: null });
  }

  return (
    <>
      <Button
        label="Collect a signature"
        glyph={Signature}
        variant={isBriefed ? 'primary' : 'outlined'}
        size={isBriefed ? 'large' : 'standard'}
        onPress={() =>
          router.navigate({ pathname: '/briefing-signature', params: { assessmentId } })
        }
      />
      {!isBriefed && (
        <Button
          label="I’ve been briefed"
          glyph={Check}
          isBusy={isSaving}
          onPress={() => startSaving(saveAcknowledgement)}
        />
      )}
    </>
  );
}
