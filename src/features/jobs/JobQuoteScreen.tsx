import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useSaveInput } from '../../components/form/useSaveInput';
import { Notice } from '../../components/Notice';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { useFormatter } from '../../components/useFormatter';
import type { Mutation } from '../../domain/mutations/mutation';
import { jobFields, type Job } from '../../domain/records/job';
import { useServices } from '../../services/servicesContext';
import { useTeam } from '../../sync/workspaceHooks';
import { createQuoteTextSchema } from './jobForm';

function JobQuoteForm({ job }: { job: Job }): ReactNode {
  const { locale } = useServices();
  const { currency } = useTeam();
  const { formatDecimalInput } = useFormatter();
  const saveInput = useSaveInput();
  const form = useAppForm(
    v.object({ quotedAmount: createQuoteTextSchema(locale), description: jobFields.description }),
    { quotedAmount: formatDecimalInput(job.quotedAmount), description: job.description },
  );

  function saveQuote(values: Pick<Job, 'quotedAmount' | 'description'>): Promise<boolean> {
    const mutations: Mutation[] = [{ type: 'saveJob', payload: { id: job.id, ...values } }];
    if (job.status === 'consultation') {
      mutations.push({ type: 'setJobStatus', payload: { id: job.id, status: 'quoted' } });
    }
    return saveInput(mutations);
  }

  return (
    <FormScreen title="Quote" form={form} saveLabel="Save quote" onSave={saveQuote}>
      <AppText variant="smallTitle" numberOfLines={2}>
        {job.title}
      </AppText>
      <TextField
        control={form.control}
        name="quotedAmount"
        label="Quoted amount"
        kind="decimal"
        suffix={currency}
        hint="Before tax"
        autoFocus={job.quotedAmount === null}
      />
      <TextField
        control={form.control}
        name="description"
        label="Description"
        hint="The job’s description, which prints on the quote"
        kind="note"
        isOptional
      />
      <Notice message="Saving moves the job to Quoted. You can then send the client a PDF from Export." />
    </FormScreen>
  );
}

export function JobQuoteScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const job = useFormRecord('job', jobId);
  return (
    <OwnerOnly>{job ? <JobQuoteForm job={job} /> : <DeletedRecordScreen title="Job" />}</OwnerOnly>
  );
}
