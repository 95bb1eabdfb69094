import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '../../components/form/fieldProps';
import { TextField } from '../../components/form/TextField';
import { createRequiredSchema } from '../../core/formSchemas';
import { nameSchema } from '../../domain/fieldSchemas';

export const displayNameFormSchema = createRequiredSchema(nameSchema, 'Enter your name');

export function DisplayNameField<Input extends FieldValues, Output>(
  fieldProps: Pick<FieldProps<Input, Output>, 'control' | 'name'>,
): ReactNode {
  return (
    <TextField
      {...fieldProps}
      label="Your name"
      kind="name"
      autoComplete="name"
      hint="Shown on your tasks, inspections and sign-offs"
    />
  );
}
