import { use, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { FieldRegistryContext, focusNextInput } from './fieldRegistry';
import { InputBox, type InputBoxProps } from './InputBox';

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill settings for each kind of content. */
const INPUT_PROPS_BY_KIND = {
  text: {},
  note: { multiline: true, enterKeyHint: undefined, submitBehavior: 'newline' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  address: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'street-address' },
  email: { ...LITERAL_INPUT, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  password: LITERAL_INPUT,
} satisfies Record<string, InputBoxProps>;

export interface TextFieldProps<Input extends FieldValues, Output>
  extends FieldProps<Input, Output>, InputBoxProps {
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
}

/** The value is always text. For a number, pair it with `createNumberTextSchema`. */
export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur } = field;
  const errorMessage = fieldState.error?.message;
  const registry = use(FieldRegistryContext);
  const nextKeyProps: InputBoxProps | null = registry && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: kind === 'note' ? undefined : () => focusNextInput(registry, name),
  };

  function registerInput(input: TextInput | null): void {
    registry?.inputs.set(name, input);
  }

  return (
    <FieldFrame {...{ name, label, isOptional, hint, errorMessage }}>
      <InputBox
        ref={registerInput}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...nextKeyProps}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
