import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../Card';
import { IconButton } from '../IconButton';
import type { Glyph } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  glyph: Glyph;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionListProps {
  title: string;
  /** A `false` entry is left out, for an action that the user's role lacks. */
  actions: readonly (SheetAction | false)[];
}

/** Closes itself before it runs the chosen action. */
export function ActionSheet({
  title,
  actions,
  onDismiss,
}: ActionListProps & { onDismiss: () => void }): ReactNode {
  function chooseAction(action: SheetAction): void {
    onDismiss();
    action.onPress();
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleTone={action.isDestructive ? 'danger' : undefined}
              subtitle={action.description}
              leading={
                <IconTile glyph={action.glyph} tone={action.isDestructive ? 'danger' : 'ok'} />
              }
              trailing={null}
              onPress={() => chooseAction(action)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "…" button of a header. It is absent when there is no action. */
export function OverflowMenu({ title, actions }: ActionListProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        glyph={Ellipsis}
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
