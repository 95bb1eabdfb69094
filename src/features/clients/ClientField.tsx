import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '../../components/form/fieldProps';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerField';
import { useRecordId } from '../../components/form/useRecordId';
import type { PickerOption } from '../../components/overlays/PickerSheet';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { sortByName } from '../../core/collections';
import { joinDetails } from '../../core/text';
import type { Client } from '../../domain/records/client';
import { useTable } from '../../sync/workspaceHooks';
import { ClientContactFields } from './ClientContactFields';
import { useClientForm, type ClientValues } from './useClientForm';

type SelectedClient = Pick<Client, 'id' | 'address'>;

interface NewClientSheetProps {
  initialName: string;
  onCreate: (client: SelectedClient) => void;
  onClose: () => void;
}

function NewClientSheet({ initialName, onCreate, onClose }: NewClientSheetProps): ReactNode {
  const id = useRecordId();
  const form = useClientForm({ name: initialName });
  const enqueueMutations = useEnqueueMutations();

  async function saveClient(values: ClientValues): Promise<boolean> {
    const payload = { id, ...values };
    const isSaved = await enqueueMutations([{ type: 'saveClient', payload }]);
    if (isSaved) onCreate(payload);
    return isSaved;
  }

  return (
    <FormSheet
      title="New client"
      form={form}
      saveLabel="Save client"
      onSave={saveClient}
      onClose={onClose}
    >
      <ClientContactFields control={form.control} />
    </FormSheet>
  );
}

function listClientOptions(clients: Iterable<Client>): PickerOption<string>[] {
  return sortByName(clients, (client) => client.name).map((client) => ({
    value: client.id,
    label: client.name,
    description: joinDetails(client.address, client.phone),
  }));
}

interface ClientFieldProps<Input extends FieldValues, Output> extends Pick<
  FieldProps<Input, Output>,
  'control' | 'name'
> {
  onSelect?: (client: SelectedClient) => void;
}

/** Picks a client id, or creates a client without leaving the form. */
export function ClientField<Input extends FieldValues, Output>({
  control,
  name,
  onSelect,
}: ClientFieldProps<Input, Output>): ReactNode {
  const clients = useTable('client');
  const { onChange } = useController({ control, name }).field;
  const [newClientName, setNewClientName] = useState<string | null>(null);

  function selectClient(client: SelectedClient | undefined): void {
    if (client === undefined) return;
    onChange(client.id);
    onSelect?.(client);
  }

  return (
    <>
      <PickerField
        control={control}
        name={name}
        label="Client"
        placeholder={clients.size === 0 ? 'Add a client' : 'Choose a client'}
        searchLabel="Search clients"
        listOptions={() => listClientOptions(clients.values())}
        getLabel={(id) => clients.get(id)?.name}
        hasOptions={clients.size > 0}
        onSelect={(id) => selectClient(clients.get(id))}
        createAction={{ label: 'New client', onPress: setNewClientName }}
      />
      {newClientName !== null && (
        <NewClientSheet
          initialName={newClientName}
          onCreate={selectClient}
          onClose={() => setNewClientName(null)}
        />
      )}
    </>
  );
}
