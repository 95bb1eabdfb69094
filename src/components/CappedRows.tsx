import { Fragment, useState, type ReactNode } from 'react';

import { RowGroup } from './Card';
import { ListSheet, type ListSheetProps } from './overlays/ListSheet';
import { ShowAllButton } from './ShowAllButton';
import { useAddedKeys } from './useAddedKeys';

export const MAX_ROW_COUNT = 20;
const MAX_COMPACT_ROW_COUNT = 3;

interface CappedRowsProps<Item> extends Omit<ListSheetProps<Item>, 'footer' | 'onDismiss'> {
  /** For a summary: only the first `MAX_COMPACT_ROW_COUNT` rows. */
  isCompact?: boolean;
}

/**
 * A list that can grow, as one section of a screen: its first rows, the rows that were just added,
 * and a button that opens the whole list in a sheet.
 */
export function CappedRows<Item>({
  isCompact = false,
  ...listProps
}: CappedRowsProps<Item>): ReactNode {
  const { title, items, getKey, renderItem, appearance } = listProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addedKeys = useAddedKeys(isCompact ? [] : items.map(getKey));
  const maxRowCount = isCompact ? MAX_COMPACT_ROW_COUNT : MAX_ROW_COUNT;
  // The button is as tall as a row, so it never replaces a single one.
  const isCapped = items.length > maxRowCount + 1;
  const visibleItems = isCapped
    ? items.filter((item, index) => index < maxRowCount || addedKeys.includes(getKey(item)))
    : items;
  const Container = appearance === 'cards' ? Fragment : RowGroup;

  return (
    <>
      <Container>
        {visibleItems.map((item) => (
          <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
        ))}
        {visibleItems.length < items.length && (
          <ShowAllButton
            title={title}
            itemCount={items.length}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Container>
      {isSheetOpen && <ListSheet {...listProps} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
