import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Signature from 'lucide-react-native/icons/signature';
import { useTransition, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { useAcknowledgeBriefing } from './useAcknowledgeBriefing';

interface BriefingActionsProps {
  assessmentId: string;
  /** Whether the current member has acknowledged this revision. */
  isBriefed: boolean;
}

export function BriefingActions({ assessmentId, isBriefed }: BriefingActionsProps): ReactNode {
  const { id: memberId, displayName: name } = useCurrentMember();
  const acknowledgeBriefing = useAcknowledgeBriefing(assessmentId);
  const [isSaving, startSaving] = useTransition();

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
