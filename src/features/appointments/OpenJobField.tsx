import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { PickerField } from '../../components/form/PickerField';
import { sortBy } from '../../core/collections';
import { joinDetails } from '../../core/text';
import type { Job } from '../../domain/records/job';
import { isOpenStatus } from '../../domain/rules/jobStatus';
import { useTable } from '../../sync/workspaceHooks';
import type { AppointmentInput, AppointmentValues } from './appointmentForm';

interface OpenJobFieldProps {
  control: Control<AppointmentInput, unknown, AppointmentValues>;
  onSelect: (job: Job) => void;
}

export function OpenJobField({ control, onSelect }: OpenJobFieldProps): ReactNode {
  const jobs = useTable('job');
  const clients = useTable('client');
  const openJobs = Array.from(jobs.values()).filter((job) => isOpenStatus(job.status));
  const options = sortBy(openJobs, (job) => job.updatedAt, 'descending').map((job) => ({
    value: job.id,
    label: job.title,
    description: joinDetails(clients.get(job.clientId)?.name, job.siteAddress),
  }));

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
      createAction={{ label: 'New job', onPress: () => router.navigate('/job-edit') }}
    />
  );
}
