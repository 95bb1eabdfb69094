import { useRef, type ReactNode } from 'react';

import { GroupedList, type GroupedListProps } from '../screen/GroupedList';
import { Sheet } from './Sheet';

export interface ListSheetProps<Item> extends Pick<
  GroupedListProps<Item>,
  'getKey' | 'renderItem' | 'appearance'
> {
  title: string;
  items: readonly Item[];
  onDismiss: () => void;
}

/** A virtualised list in a full-height sheet. */
export function ListSheet<Item>({
  title,
  items,
  onDismiss,
  ...rowProps
}: ListSheetProps<Item>): ReactNode {
  // The sheet's content unmounts under a screen that a row opens.
  const scrollIndexRef = useRef(0);
  return (
    <Sheet title={title} onDismiss={onDismiss} isFullHeight>
      <GroupedList groups={[{ items }]} scrollIndexRef={scrollIndexRef} {...rowProps} />
    </Sheet>
  );
}
