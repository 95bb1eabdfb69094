import { useState, type ReactNode } from 'react';

import { FieldFrame } from '../../components/form/FieldFrame';
import { listJobOptions } from '../../components/form/jobOptions';
import { SelectBox } from '../../components/form/SelectBox';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import type { Job } from '../../domain/records/job';
import { useRecord, useTable } from '../../sync/workspaceHooks';

const DELETED_JOB_HINT = 'The job was deleted on another phone. You can still save this invoice.';

interface InvoiceJobFieldProps {
  jobId: string | null;
  /** Receives undefined for "No job". */
  onSelect: (job: Job | undefined) => void;
}

/** A component of its own, so that thousands of jobs are sorted only once the picker opens. */
function JobPickerSheet({
  jobId,
  onSelect,
  onDismiss,
}: InvoiceJobFieldProps & { onDismiss: () => void }): ReactNode {
  const jobs = useTable('job');
  const clients = useTable('client');
  return (
    <PickerSheet
      title="Choose a job"
      searchLabel="Search jobs"
      options={[{ value: null, label: 'No job' }, ...listJobOptions(jobs.values(), clients)]}
      value={jobId}
      onSelect={(id) => onSelect(id === null ? undefined : jobs.get(id))}
      onDismiss={onDismiss}
    />
  );
}

export function InvoiceJobField({ jobId, onSelect }: InvoiceJobFieldProps): ReactNode {
  const job = useRecord('job', jobId);
  const [isOpen, setIsOpen] = useState(false);
  const isJobDeleted = jobId !== null && job === undefined;
  return (
    <FieldFrame label="Job" isOptional hint={isJobDeleted ? DELETED_JOB_HINT : undefined}>
      <SelectBox
        label="Job"
        valueText={job?.title}
        placeholder="Choose a job"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <JobPickerSheet jobId={jobId} onSelect={onSelect} onDismiss={() => setIsOpen(false)} />
      )}
    </FieldFrame>
  );
}
