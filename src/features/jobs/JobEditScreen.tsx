import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { listEnumOptions } from '../../components/form/chipOptions';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { goBack } from '../../components/screen/goBack';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { useFormatter } from '../../components/useFormatter';
import { JOB_STATUS_LABELS } from '../../core/labels';
import type { Job } from '../../domain/records/job';
import { INITIAL_JOB_STATUSES, listStatusTransitions } from '../../domain/rules/jobStatus';
import { useRecord } from '../../sync/workspaceHooks';
import { JobEditForm } from './JobEditForm';
import { createJobPayload, getSitePin, listJobUpdateMutations, type JobValues } from './jobForm';
import { useStatusChange } from './useStatusChange';

/** Saving a new job opens it, unless `afterSave` is "back". */
type JobEditParams = { id?: string; clientId?: string; afterSave?: 'back' };

function NewJobForm({ clientId, afterSave }: JobEditParams): ReactNode {
  const id = useRecordId();
  const client = useRecord('client', clientId);
  const enqueueMutations = useEnqueueMutations();
  return (
    <JobEditForm
      isNew
      initialInput={{
        clientId: client?.id ?? null,
        title: '',
        description: '',
        siteAddress: client?.address ?? '',
        sitePin: null,
        quotedAmount: '',
        status: 'enquiry',
      }}
      statusOptions={listEnumOptions(INITIAL_JOB_STATUSES, JOB_STATUS_LABELS)}
      onSave={(values) =>
        enqueueMutations([{ type: 'saveJob', payload: createJobPayload(id, values) }])
      }
      onSaved={afterSave === 'back' ? goBack : () => router.replace(`/jobs/${id}`)}
    />
  );
}

function ExistingJobForm({ job }: { job: Job }): ReactNode {
  const { formatDecimalInput } = useFormatter();
  const { confirmStatus } = useStatusChange(job);
  const saveInput = useSaveInput();

  async function saveJob(values: JobValues): Promise<boolean> {
    if (values.status !== null && !(await confirmStatus(values.status))) return false;
    return saveInput(listJobUpdateMutations(job.id, values));
  }

  return (
    <JobEditForm
      isNew={false}
      initialInput={{
        ...job,
        sitePin: getSitePin(job),
        quotedAmount: formatDecimalInput(job.quotedAmount),
        status: null,
      }}
      statusOptions={[
        { value: null, label: JOB_STATUS_LABELS[job.status] },
        ...listEnumOptions(listStatusTransitions(job.status, 'owner'), JOB_STATUS_LABELS),
      ]}
      onSave={saveJob}
    />
  );
}

export function JobEditScreen(): ReactNode {
  const { id, ...params } = useLocalSearchParams<JobEditParams>();
  const job = useFormRecord('job', id);
  if (id !== undefined && job === undefined) return <DeletedRecordScreen title="Job" />;
  return <OwnerOnly>{job ? <ExistingJobForm job={job} /> : <NewJobForm {...params} />}</OwnerOnly>;
}
