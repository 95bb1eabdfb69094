import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldProps } from '../../components/form/fieldProps';
import { useActiveMembers } from '../../sync/workspaceHooks';

/** Chooses a member id, or null with the chip that is labelled `nullLabel`. */
export function MemberField<Input extends FieldValues, Output>({
  nullLabel,
  ...fieldProps
}: FieldProps<Input, Output> & { nullLabel: string }): ReactNode {
  const options = useActiveMembers().map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  return <ChoiceField {...fieldProps} options={[...options, { value: null, label: nullLabel }]} />;
}
