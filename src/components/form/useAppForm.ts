import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

import { describeFormIssue } from '../../core/formSchemas';

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** Read its state with `useWatch` and `useFormState`: under React Compiler, `watch` goes stale. */
export function useAppForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): AppForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    resolver: valibotResolver(schema, { message: describeFormIssue }),
    defaultValues,
  });
}
