import Backpack from 'lucide-react-native/icons/backpack';
import Layers from 'lucide-react-native/icons/layers';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import type { Glyph } from '../../components/icons/Icon';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { GroupedList } from '../../components/screen/GroupedList';
import { formatCount } from '../../core/text';
import { MEMBER_SCOPE_KEY, REGISTER_SCOPE_KEY, type GearScope } from '../gear';

const GLYPH_BY_SCOPE_KEY: Record<string, Glyph> = {
  [REGISTER_SCOPE_KEY]: Layers,
  [MEMBER_SCOPE_KEY]: User,
};

interface ScopeListProps {
  scopes: readonly GearScope[];
  /** Omitted when there are no scopes. */
  header: ReactNode;
  onSelect: (scope: GearScope) => void;
}

export function ScopeList({ scopes, header, onSelect }: ScopeListProps): ReactNode {
  return (
    <GroupedList
      header={scopes.length > 0 && header}
      groups={[{ title: 'Kits', items: scopes }]}
      getKey={(scope) => scope.key}
      renderItem={(scope) => (
        <ListRow
          title={scope.name}
          subtitle={formatCount(scope.entries.length, 'item')}
          leading={<IconTile glyph={GLYPH_BY_SCOPE_KEY[scope.key] ?? Backpack} />}
          onPress={() => onSelect(scope)}
        />
      )}
      emptyState={
        <EmptyState
          title="No gear to check"
          message="Gear that is in use shows up here once it’s in the register."
        />
      }
    />
  );
}
