import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { FieldLabelProps } from './FieldFrame';

/** What every field that is bound to a form takes. */
export interface FieldProps<Input extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}
