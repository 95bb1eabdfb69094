import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../components/form/TextField';

export function EmailField<Input extends FieldValues, Output>(
  fieldProps: Omit<TextFieldProps<Input, Output>, 'label'>,
): ReactNode {
  return <TextField label="Email" kind="email" placeholder="you@example.com" {...fieldProps} />;
}
