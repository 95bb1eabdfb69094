import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceChips, MultiChoiceChips, type ChipOption } from '../Chips';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface ChoiceFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: readonly ChipOption<unknown>[];
  /** Makes the value an array. */
  isMultiple?: boolean;
}

/** A few choices, as chips. For many, use `PickerField`. */
export function ChoiceField<Input extends FieldValues, Output>({
  control,
  options,
  isMultiple,
  ...frameProps
}: ChoiceFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name: frameProps.name });
  const { value, onChange } = field;
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      {isMultiple ? (
        <MultiChoiceChips
          title={frameProps.label}
          options={options}
          values={value}
          onChange={onChange}
        />
      ) : (
        <ChoiceChips
          accessibilityLabel={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
    </FieldFrame>
  );
}
