import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import type { ChipOption } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useServices } from '../../services/servicesContext';
import { useRecord, useTeam } from '../../sync/workspaceHooks';
import { ClientField } from '../clients';
import { createJobFormSchema, type JobInput, type JobValues } from './jobForm';
import { SitePinField } from './SitePinField';

interface JobEditFormProps {
  isNew: boolean;
  initialInput: JobInput;
  statusOptions: ChipOption<JobInput['status']>[];
  onSave: (values: JobValues) => Promise<boolean>;
  onSaved?: () => void;
}

export function JobEditForm({
  isNew,
  initialInput,
  statusOptions,
  ...saveProps
}: JobEditFormProps): ReactNode {
  const { locale } = useServices();
  const { currency } = useTeam();
  const form = useAppForm(createJobFormSchema(locale), initialInput);
  const { control, setValue } = form;
  const [clientId, siteAddress] = useWatch({ control, name: ['clientId', 'siteAddress'] });
  const clientAddress = useRecord('client', clientId)?.address ?? null;
  const [copiedAddress, setCopiedAddress] = useState(isNew ? initialInput.siteAddress : '');

  function copyAddress(address: string): void {
    setCopiedAddress(address);
    setValue('siteAddress', address, { shouldDirty: true });
  }

  /** Never overwrites a typed or stored site address. */
  function suggestAddress(address: string | null): void {
    if (siteAddress.trim() === '' || siteAddress === copiedAddress) copyAddress(address ?? '');
  }

  return (
    <FormScreen
      title={isNew ? 'New job' : 'Edit job'}
      form={form}
      saveLabel="Save job"
      {...saveProps}
    >
      <ClientField
        control={control}
        name="clientId"
        onSelect={({ address }) => suggestAddress(address)}
      />
      <TextField
        control={control}
        name="title"
        label="Job title"
        placeholder="Such as Crown reduction"
      />
      <TextField
        control={control}
        name="siteAddress"
        label="Site address"
        kind="address"
        isOptional
      />
      {clientAddress !== null && clientAddress !== siteAddress && (
        <Button
          label="Use the client’s address"
          variant="tonal"
          size="standard"
          onPress={() => copyAddress(clientAddress)}
        />
      )}
      <SitePinField control={control} />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="note"
        placeholder="The work, access, what happens to the timber…"
        isOptional
      />
      <TextField
        control={control}
        name="quotedAmount"
        label="Quoted amount"
        kind="decimal"
        suffix={currency}
        hint="Before tax"
        isOptional
      />
      <ChoiceField control={control} name="status" label="Status" options={statusOptions} />
    </FormScreen>
  );
}
