import { sortBy } from '../../core/collections';
import type { SitePhoto } from '../../domain/records/job';
import { listWhere, type RecordSet } from '../../domain/recordSet';

/** Returns the photos of job `jobId`, newest first. */
export function listSitePhotos(sitePhotos: RecordSet['sitePhoto'], jobId: string): SitePhoto[] {
  return sortBy(listWhere(sitePhotos, 'jobId', jobId), ({ takenAt }) => takenAt, 'descending');
}
