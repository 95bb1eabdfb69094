import { sortBy } from '../../core/collections';
import { joinDetails } from '../../core/text';
import type { Job } from '../../domain/records/job';
import type { RecordSet } from '../../domain/recordSet';
import type { PickerOption } from '../overlays/PickerSheet';

/** Returns one option per job, most recently updated first. */
export function listJobOptions(
  jobs: Iterable<Job>,
  clients: RecordSet['client'],
): PickerOption<string>[] {
  return sortBy(jobs, (job) => job.updatedAt, 'descending').map((job) => ({
    value: job.id,
    label: job.title,
    description: joinDetails(clients.get(job.clientId)?.name, job.siteAddress),
  }));
}
