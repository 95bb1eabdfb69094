import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface CappedRowsProps<Item> {
  items: readonly Item[];
  /** Names the items for screen readers, such as "overdue tasks". */
  pluralNoun: string;
  /** Returns an element with a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** The first few rows of a list that can grow, and a button that reveals the next page. */
export function CappedRows<Item>({
  items,
  pluralNoun,
  renderItem,
}: CappedRowsProps<Item>): ReactNode {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  // The button is as tall as a row, so it never replaces a single one.
  const isCapped = items.length > rowLimit + 1;
  return (
    <RowGroup>
      {(isCapped ? items.slice(0, rowLimit) : items).map(renderItem)}
      {isCapped && (
        <Button
          label={`Show more (${items.length - rowLimit})`}
          accessibilityLabel={`Show more ${pluralNoun}`}
          glyph={ChevronDown}
          variant="text"
          size="standard"
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
