import * as v from 'valibot';

import { useAppForm, type AppForm } from '../../components/form/useAppForm';
import { allowBlankText, createRequiredSchema } from '../../core/formSchemas';
import { emailSchema } from '../../domain/api/accountSchemas';
import { clientFields, type Client } from '../../domain/records/client';

const clientFormSchema = v.object({
  ...clientFields,
  name: createRequiredSchema(clientFields.name, 'Enter the client’s name'),
  email: allowBlankText(emailSchema),
});

export type ClientValues = v.InferOutput<typeof clientFormSchema>;
export type ClientForm = AppForm<v.InferInput<typeof clientFormSchema>, ClientValues>;

export function useClientForm(client: Partial<Client> | undefined): ClientForm {
  return useAppForm(clientFormSchema, {
    name: client?.name ?? '',
    phone: client?.phone ?? '',
    email: client?.email ?? '',
    address: client?.address ?? '',
    notes: client?.notes ?? '',
  });
}
