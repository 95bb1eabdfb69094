import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { NoSearchResults } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { Sheet } from '../../components/overlays/Sheet';
import { showErrorToast } from '../../components/overlays/toast';
import { GroupedList } from '../../components/screen/GroupedList';
import { GearStatusBadge } from '../../components/statusBadges';
import { formatCount, joinDetails } from '../../core/text';
import { groupByCategory, searchGear, type GearEntry } from '../gear';

interface GearSelectionSheetProps {
  entries: readonly GearEntry[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  onConfirm: (selectedEntries: GearEntry[]) => void;
  onDismiss: () => void;
}

export function GearSelectionSheet({
  entries,
  selectedIds,
  onChange,
  onConfirm,
  onDismiss,
}: GearSelectionSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const selectedEntries = entries.filter(({ gearItem }) => selectedIds.includes(gearItem.id));

  function setSelected(gearId: string, isSelected: boolean): void {
    onChange(isSelected ? [...selectedIds, gearId] : selectedIds.filter((id) => id !== gearId));
  }

  function confirmSelection(): void {
    if (selectedEntries.length === 0) return showErrorToast('Tick at least one item first.');
    onDismiss();
    onConfirm(selectedEntries);
  }

  const footer = (
    <Button
      label={`Continue with ${formatCount(selectedEntries.length, 'item')}`}
      onPress={confirmSelection}
    />
  );
  return (
    <Sheet title="Choose items" isFullHeight footer={footer} onDismiss={onDismiss}>
      <GroupedList
        toolbar={<SearchField label="Search name or serial" query={query} onChange={setQuery} />}
        groups={groupByCategory(searchGear(entries, query))}
        filterKey={query}
        getKey={({ gearItem }) => gearItem.id}
        renderItem={({ gearItem, status }) => (
          <CheckRow
            label={gearItem.name}
            description={joinDetails(gearItem.serial, gearItem.kitName)}
            trailing={<GearStatusBadge status={status} />}
            isChecked={selectedIds.includes(gearItem.id)}
            onChange={(isChecked) => setSelected(gearItem.id, isChecked)}
          />
        )}
        emptyState={<NoSearchResults query={query} />}
      />
    </Sheet>
  );
}
