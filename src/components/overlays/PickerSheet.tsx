import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { groupBy } from '../../core/collections';
import { Button } from '../Button';
import { NoSearchResults } from '../EmptyState';
import { SearchField } from '../form/SearchField';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ListRow';
import { GroupedList } from '../screen/GroupedList';
import { searchPickerOptions } from './searchPickerOptions';
import { Sheet } from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  /** Shown under the label, and searched too. */
  description?: string;
  groupTitle?: string;
}

export interface PickerSheetProps<Value> {
  title: string;
  searchLabel: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
  /** A button for an entry that is not in the list. It receives the search text. */
  createAction?: { label: string; onPress: (query: string) => void };
}

export function PickerSheet<Value>({
  title,
  searchLabel,
  options,
  value,
  onSelect,
  onDismiss,
  createAction,
}: PickerSheetProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const groups = Array.from(
    groupBy(searchPickerOptions(options, query), ({ groupTitle }) => groupTitle),
    ([groupTitle, items]) => ({ title: groupTitle, items }),
  );

  function selectOption(option: PickerOption<Value>): void {
    onDismiss();
    onSelect(option.value);
  }

  function createEntry(): void {
    onDismiss();
    createAction?.onPress(query.trim());
  }

  const selectionMark = (
    <View accessible role="img" aria-label="Selected">
      <Icon glyph={Check} />
    </View>
  );
  const footer = createAction && (
    <Button label={createAction.label} glyph={Plus} variant="outlined" onPress={createEntry} />
  );

  return (
    <Sheet title={title} onDismiss={onDismiss} isFullHeight footer={footer}>
      <GroupedList
        toolbar={<SearchField label={searchLabel} query={query} onChange={setQuery} />}
        groups={groups}
        filterKey={query}
        getKey={(option) => `${option.groupTitle}/${String(option.value)}`}
        emptyState={query.trim() !== '' && <NoSearchResults query={query} />}
        renderItem={(option) => (
          <ListRow
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && selectionMark}
            onPress={() => selectOption(option)}
          />
        )}
      />
    </Sheet>
  );
}
