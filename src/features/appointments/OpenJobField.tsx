import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { listJobOptions } from '../../components/form/jobOptions';
import { PickerField } from '../../components/form/PickerField';
import type { Job } from '../../domain/records/job';
import { isOpenStatus } from '../../domain/rules/jobStatus';
import { useTable } from '../../sync/workspaceHooks';
import type { AppointmentInput, AppointmentValues } from './appointmentForm';

interface OpenJobFieldProps {
  control: Control<AppointmentInput, unknown, AppointmentValues>;
  onSelect: (job: Job) => void;
}

function openJobForm(): void {
  router.navigate({ pathname: '/job-edit', params: { afterSave: 'back' } });
}

export function OpenJobField({ control, onSelect }: OpenJobFieldProps): ReactNode {
  const jobs = useTable('job');
  const clients = useTable('client');
  const openJobs = Array.from(jobs.values()).filter((job) => isOpenStatus(job.status));

  function selectJob(jobId: string): void {
    const job = jobs.get(jobId);
    if (job) onSelect(job);
  }

  return (
    <PickerField
      control={control}
      name="jobId"
      label="Job"
      placeholder={openJobs.length === 0 ? 'Add a job' : 'Choose a job'}
      searchLabel="Search open jobs"
      listOptions={() => listJobOptions(openJobs, clients)}
      getLabel={(jobId) => jobs.get(jobId)?.title}
      hasOptions={openJobs.length > 0}
      onSelect={selectJob}
      createAction={{ label: 'New job', onPress: openJobForm }}
    />
  );
}
