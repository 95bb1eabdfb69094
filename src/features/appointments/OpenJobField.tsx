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
  const options = listJobOptions(openJobs, clients);

  function selectJob(jobId: string): void {
    const job = jobs.get(jobId);
    if (job) onSelect(job);
  }

  return (
    <PickerField
      control={control}
      name="jobId"
      label="Job"
      placeholder={options.length === 0 ? 'Add a job' : 'Choose a job'}
      searchLabel="Search open jobs"
      options={options}
      onSelect={selectJob}
      createAction={{ label: 'New job', onPress: openJobForm }}
    />
  );
}
