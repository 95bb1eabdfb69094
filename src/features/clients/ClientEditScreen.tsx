import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import type { Client } from '../../domain/records/client';
import { ClientContactFields } from './ClientContactFields';
import { useClientForm } from './useClientForm';

function ClientEditForm({ client }: { client: Client | undefined }): ReactNode {
  const id = useRecordId(client?.id);
  const form = useClientForm(client);
  const saveInput = useSaveInput();

  return (
    <FormScreen
      title={client ? 'Edit client' : 'New client'}
      form={form}
      saveLabel="Save client"
      onSave={(values) => saveInput([{ type: 'saveClient', payload: { id, ...values } }])}
    >
      <ClientContactFields control={form.control} />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        kind="note"
        placeholder="Gate code, parking, dogs…"
        isOptional
      />
    </FormScreen>
  );
}

export function ClientEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const client = useFormRecord('client', id);
  if (id !== undefined && client === undefined) return <DeletedRecordScreen title="Client" />;
  return (
    <OwnerOnly>
      <ClientEditForm client={client} />
    </OwnerOnly>
  );
}
