import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { PickerSheet, type PickerSheetProps } from '../overlays/PickerSheet';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SelectBox } from './SelectBox';

interface PickerFieldProps<Input extends FieldValues, Output, Value>
  extends
    FieldProps<Input, Output>,
    Pick<PickerSheetProps<Value>, 'options' | 'searchLabel' | 'createAction'> {
  /** Also the picker's title, such as "Choose a client". */
  placeholder: string;
  onSelect?: (value: Value) => void;
}

/** One of many choices, from a searchable sheet. */
export function PickerField<Input extends FieldValues, Output, Value>({
  control,
  options,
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
    if (options.length === 0 && createAction) createAction.onPress('');
    else setIsOpen(true);
  }

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <SelectBox
        label={frameProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={openPicker}
      />
      {isOpen && (
        <PickerSheet
          {...{ options, searchLabel, createAction, value }}
          title={placeholder}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
