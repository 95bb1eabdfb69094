import type { PickerOption } from '../../components/overlays/PickerSheet';
import { sortBy } from '../../core/collections';
import { joinDetails } from '../../core/text';
import type { RecordSet } from '../../domain/recordSet';

/** Lists "No job", then the jobs with the most recently changed first. */
export function listJobOptions(
  jobs: RecordSet['job'],
  clients: RecordSet['client'],
): PickerOption<string | null>[] {
  const jobOptions = sortBy(jobs.values(), (job) => job.updatedAt, 'descending').map((job) => ({
    value: job.id,
    label: job.title,
    description: joinDetails(clients.get(job.clientId)?.name, job.siteAddress),
  }));
  return [{ value: null, label: 'No job' }, ...jobOptions];
}
