import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Sheet } from '../../components/overlays/Sheet';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import type { Member } from '../../domain/records/team';
import { SettingsRow } from './SettingsRow';
import { useMemberRemoval, useOwnershipTransfer } from './useTeamActions';

interface MemberSheetProps {
  member: Member;
  onDismiss: () => void;
}

export function MemberSheet({ member, onDismiss }: MemberSheetProps): ReactNode {
  const enqueueMutations = useEnqueueMutations();
  const ownershipTransfer = useOwnershipTransfer(member);
  const memberRemoval = useMemberRemoval(member);

  async function savePermission(canSignAssessments: boolean): Promise<void> {
    const payload = { id: member.id, canSignAssessments };
    await enqueueMutations([{ type: 'setMemberPermissions', payload }]);
  }

  return (
    <Sheet title={member.displayName} onDismiss={onDismiss}>
      <RowGroup>
        <CheckRow
          label="Crew leader"
          description="Can sign off and revise risk assessments, so work can start when you’re elsewhere."
          isChecked={member.canSignAssessments}
          onChange={savePermission}
        />
      </RowGroup>
      <UnsentLabel recordId={member.id} />
      <RowGroup>
        <SettingsRow title="Hand over the team" glyph={Crown} {...ownershipTransfer} />
        <SettingsRow title="Remove from team" glyph={UserMinus} tone="danger" {...memberRemoval} />
      </RowGroup>
    </Sheet>
  );
}
