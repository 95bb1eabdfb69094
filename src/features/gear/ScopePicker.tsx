import { useState, type ReactNode } from 'react';

import { SelectBox } from '../../components/form/SelectBox';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { formatCount } from '../../core/text';
import type { GearScope } from './gearScopes';

interface ScopePickerProps {
  scopes: readonly GearScope[];
  selectedScope?: GearScope;
  onSelect: (scope: GearScope) => void;
}

export function ScopePickerSheet({
  scopes,
  selectedScope,
  onSelect,
  onDismiss,
}: ScopePickerProps & { onDismiss: () => void }): ReactNode {
  function selectScope(selectedKey: string | undefined): void {
    const scope = scopes.find(({ key }) => key === selectedKey);
    if (scope) onSelect(scope);
  }

  return (
    <PickerSheet
      title="Choose a kit"
      searchLabel="Search kits"
      options={scopes.map(({ key, name, entries }) => ({
        value: key,
        label: name,
        description: formatCount(entries.length, 'item'),
      }))}
      value={selectedScope?.key}
      onSelect={selectScope}
      onDismiss={onDismiss}
    />
  );
}

export function ScopePicker(props: ScopePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        label="Kit"
        valueText={props.selectedScope?.name}
        placeholder="Choose a kit"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScopePickerSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
