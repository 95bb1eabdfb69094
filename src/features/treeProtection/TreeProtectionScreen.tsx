import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DeleteMenu } from '../../components/DeleteMenu';
import { listEnumOptions } from '../../components/form/chipOptions';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useSaveInput } from '../../components/form/useSaveInput';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { CONSENT_STATE_LABELS, PROTECTION_TYPE_LABELS } from '../../core/labels';
import type { Mutation } from '../../domain/mutations/mutation';
import { CONSENT_STATES, PROTECTION_TYPES, type Job } from '../../domain/records/job';
import { treeProtectionFormSchema } from './treeProtectionFormSchema';

const TYPE_OPTIONS = listEnumOptions(PROTECTION_TYPES, PROTECTION_TYPE_LABELS);
const CONSENT_OPTIONS = listEnumOptions(CONSENT_STATES, CONSENT_STATE_LABELS);

function TreeProtectionForm({ job }: { job: Job }): ReactNode {
  const saveInput = useSaveInput();
  const form = useAppForm(treeProtectionFormSchema, {
    type: 'preservation_order',
    consentState: 'not_applied',
    validFrom: null,
    validUntil: null,
    ...job.treeProtection,
    reference: job.treeProtection?.reference ?? '',
  });
  const { control } = form;
  const consentState = useWatch({ control, name: 'consentState' });

  function createMutation(treeProtection: Job['treeProtection']): Mutation {
    return { type: 'setTreeProtection', payload: { id: job.id, treeProtection } };
  }

  const deleteMenu = job.treeProtection && (
    <DeleteMenu
      title="Protected trees"
      noun="protection record"
      message="The consent details will be deleted, and this job will stop warning that its trees are protected."
      mutation={createMutation(null)}
    />
  );

  return (
    <FormScreen
      title="Protected trees"
      form={form}
      saveLabel="Save"
      onSave={(values) => saveInput([createMutation(values)])}
      headerActions={deleteMenu}
    >
      <ChoiceField control={control} name="type" label="Protection" options={TYPE_OPTIONS} />
      <ChoiceField
        control={control}
        name="consentState"
        label="Consent"
        options={CONSENT_OPTIONS}
        hint="Without consent in date, you’re asked to confirm before work is booked or started."
      />
      <TextField control={control} name="reference" label="Reference" kind="code" isOptional />
      {consentState === 'granted' && (
        <>
          <DateField control={control} name="validFrom" label="Valid from" mode="date" isOptional />
          <DateField
            control={control}
            name="validUntil"
            label="Valid until"
            mode="date"
            isOptional
          />
        </>
      )}
    </FormScreen>
  );
}

export function TreeProtectionScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const job = useFormRecord('job', jobId);
  if (job === undefined) return <DeletedRecordScreen title="Job" />;

  return (
    <OwnerOnly>
      <TreeProtectionForm job={job} />
    </OwnerOnly>
  );
}
