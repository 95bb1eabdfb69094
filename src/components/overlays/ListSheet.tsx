import { useRef, type ReactNode } from 'react';

import { GroupedList, type GroupedListProps } from '../screen/GroupedList';
import { Sheet } from './Sheet';

export interface ListSheetProps<Item> extends Pick<
  GroupedListProps<Item>,
  'getKey' | 'renderItem' | 'appearance'
> {
  title: string;
  items: readonly Item[];
  /** Stays in view below the list. */
  footer?: ReactNode;
  onDismiss: () => void;
}

/** A virtualised list in a full-height sheet. */
export function ListSheet<Item>({
  title,
  items,
  footer,
  onDismiss,
  ...rowProps
}: ListSheetProps<Item>): ReactNode {
  // The sheet's content unmounts under a screen that a row opens.
  const scrollIndexRef = useRef(0);
  return (
    <Sheet title={title} onDismiss={onDismiss} isFullHeight footer={footer}>
      <GroupedList groups={[{ items }]} scrollIndexRef={scrollIndexRef} {...rowProps} />
    </Sheet>
  );
}
