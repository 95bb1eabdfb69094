import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useMemberOptions } from '../../components/form/chipOptions';
import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldProps } from '../../components/form/fieldProps';

/** Chooses a member id, or null with the chip that is labelled `nullLabel`. */
export function MemberField<Input extends FieldValues, Output>({
  nullLabel,
  ...fieldProps
}: FieldProps<Input, Output> & { nullLabel: string }): ReactNode {
  const options = useMemberOptions();
  return <ChoiceField {...fieldProps} options={[...options, { value: null, label: nullLabel }]} />;
}
