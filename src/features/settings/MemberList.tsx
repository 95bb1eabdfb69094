import { useState, type ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { CappedRows } from '../../components/CappedRows';
import { ListRow } from '../../components/ListRow';
import { ROLE_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Member } from '../../domain/records/team';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { MemberSheet } from './MemberSheet';

/** For the owner, each other member's row opens `MemberSheet`. */
export function MemberList({ members }: { members: Member[] }): ReactNode {
  const currentMember = useCurrentMember();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.find(({ id }) => id === selectedId);
  const isOwner = currentMember.role === 'owner';

  function renderMember({ id, displayName, role, canSignAssessments }: Member): ReactNode {
    const isCurrentMember = id === currentMember.id;
    const isCrewLeader = role === 'member' && canSignAssessments;
    return (
      <ListRow
        title={displayName}
        subtitle={joinDetails(
          ROLE_LABELS[role],
          isCrewLeader && 'Crew leader',
          isCurrentMember && 'You',
        )}
        leading={<Avatar name={displayName} size={42} isDecorative />}
        onPress={isOwner && !isCurrentMember ? () => setSelectedId(id) : undefined}
      />
    );
  }

  return (
    <>
      <CappedRows
        title="Members"
        items={members}
        getKey={({ id }) => id}
        renderItem={renderMember}
      />
      {isOwner && selectedMember && (
        <MemberSheet member={selectedMember} onDismiss={() => setSelectedId(null)} />
      )}
    </>
  );
}
