import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { PickerSheet, type PickerOption, type PickerSheetProps } from '../overlays/PickerSheet';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SelectBox } from './SelectBox';

interface PickerFieldProps<Input extends FieldValues, Output, Value>
  extends FieldProps<Input, Output>, Pick<PickerSheetProps<Value>, 'searchLabel' | 'createAction'> {
  /** Also the picker's title, such as "Choose a client". */
  placeholder: string;
  /** Called only while the sheet is open, because it may sort thousands of records. */
  listOptions: () => readonly PickerOption<Value>[];
  getLabel: (value: Value) => string | undefined;
  /** When false, a press runs `createAction` instead of opening the sheet. */
  hasOptions?: boolean;
  onSelect?: (value: Value) => void;
}

/** One of many choices, from a searchable sheet. */
export function PickerField<Input extends FieldValues, Output, Value>({
  control,
  listOptions,
  getLabel,
  hasOptions = true,
  searchLabel,
  createAction,
  placeholder,
  onSelect,
  ...frameProps
}: PickerFieldProps<Input, Output, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name: frameProps.name });
  const { value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    if (hasOptions) setIsOpen(true);
    else createAction?.onPress('');
  }

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <SelectBox
        label={frameProps.label}
        valueText={getLabel(value)}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={openPicker}
      />
      {isOpen && (
        <PickerSheet
          {...{ searchLabel, createAction, value }}
          options={listOptions()}
          title={placeholder}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
