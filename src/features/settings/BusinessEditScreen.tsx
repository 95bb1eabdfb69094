import type { ReactNode } from 'react';
import * as v from 'valibot';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { allowBlankText } from '../../core/formSchemas';
import { emailSchema } from '../../domain/api/accountSchemas';
import { teamSchema } from '../../domain/records/team';
import { useTeam } from '../../sync/workspaceHooks';

const businessFormSchema = v.object({
  ...v.pick(teamSchema, ['address', 'phone', 'taxNumber', 'paymentDetails']).entries,
  email: allowBlankText(emailSchema),
});

function BusinessEditForm(): ReactNode {
  const team = useTeam();
  const form = useAppForm(businessFormSchema, {
    address: team.address ?? '',
    phone: team.phone ?? '',
    email: team.email ?? '',
    taxNumber: team.taxNumber ?? '',
    paymentDetails: team.paymentDetails ?? '',
  });
  const enqueueMutations = useEnqueueMutations();
  const fieldProps = { control: form.control, isOptional: true };

  return (
    <FormScreen
      title="Business details"
      form={form}
      saveLabel="Save details"
      onSave={(payload) => enqueueMutations([{ type: 'saveTeam', payload }])}
    >
      <Notice message="These go on your quotes, invoices and other PDFs, with your team’s name." />
      <TextField
        {...fieldProps}
        name="address"
        label="Address"
        kind="note"
        autoCapitalize="words"
      />
      <TextField {...fieldProps} name="phone" label="Phone" kind="phone" />
      <TextField {...fieldProps} name="email" label="Email" kind="email" />
      <TextField {...fieldProps} name="taxNumber" label="Tax number" kind="code" />
      <TextField
        {...fieldProps}
        name="paymentDetails"
        label="Payment details"
        kind="note"
        placeholder="Bank account, payment terms…"
        hint="Members can’t see these."
      />
    </FormScreen>
  );
}

export function BusinessEditScreen(): ReactNode {
  return (
    <OwnerOnly>
      <BusinessEditForm />
    </OwnerOnly>
  );
}
