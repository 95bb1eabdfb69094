import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { PickerSheet, type PickerOption } from '../../components/overlays/PickerSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { GroupedList } from '../../components/screen/GroupedList';
import { getColumnName, type CsvTable } from './parser/csvTable';
import {
  assignColumn,
  GEAR_FIELD_LABELS,
  GEAR_FIELDS,
  type ColumnFields,
  type GearField,
} from './parser/gearFields';
import { quoteCell } from './parser/importErrors';

interface ColumnsSheetProps {
  table: CsvTable;
  columnFields: ColumnFields;
  onChange: (columnFields: ColumnFields) => void;
  onDismiss: () => void;
}

const FIELD_OPTIONS: PickerOption<GearField | null>[] = [
  { value: null, label: 'Leave this column out' },
  ...GEAR_FIELDS.map((field) => ({ value: field, label: GEAR_FIELD_LABELS[field] })),
];

export function ColumnsSheet({
  table,
  columnFields,
  onChange,
  onDismiss,
}: ColumnsSheetProps): ReactNode {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function renderColumn(columnIndex: number): ReactNode {
    const field = columnFields[columnIndex];
    const example = table.rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex];
    const subtitle = (
      <>
        <AppText variant="emphasis" tone={field ? 'ok' : 'warning'}>
          {field ? `Goes in ${GEAR_FIELD_LABELS[field]}` : 'Left out'}
        </AppText>
        {example && ` · ${quoteCell(example)}`}
      </>
    );
    return (
      <ListRow
        title={getColumnName(table.headers, columnIndex)}
        subtitle={subtitle}
        onPress={() => setEditedIndex(columnIndex)}
      />
    );
  }

  if (editedIndex !== null) {
    return (
      <PickerSheet
        title={`What is in ${quoteCell(getColumnName(table.headers, editedIndex))}?`}
        searchLabel="Search"
        options={FIELD_OPTIONS}
        value={columnFields[editedIndex] ?? null}
        onSelect={(field) => onChange(assignColumn(columnFields, editedIndex, field))}
        onDismiss={() => setEditedIndex(null)}
      />
    );
  }
  return (
    <Sheet
      title="Your columns"
      isFullHeight
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      <GroupedList
        groups={[{ items: Array.from(columnFields.keys()) }]}
        getKey={String}
        renderItem={renderColumn}
      />
    </Sheet>
  );
}
