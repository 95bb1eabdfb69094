import { formatCount, joinWithAnd } from '../../core/text';
import type { Job } from '../../domain/records/job';
import { listWhere, type RecordSet } from '../../domain/recordSet';

export function describeJobDeletion(records: RecordSet, { id, title }: Job): string {
  const assessments = listWhere(records.assessment, 'jobId', id);
  const recordsByNoun = {
    appointment: listWhere(records.appointment, 'jobId', id),
    task: listWhere(records.task, 'jobId', id),
    'site photo': listWhere(records.sitePhoto, 'jobId', id),
    'hazard report': listWhere(records.hazardReport, 'jobId', id),
    'briefing record': listWhere(records.briefingAcknowledgement, 'jobId', id),
    'draft risk assessment': assessments.filter(({ status }) => status === 'draft'),
    'signed risk assessment': assessments.filter(({ status }) => status === 'signed'),
  };
  const countTexts = Object.entries(recordsByNoun)
    .filter(([, children]) => children.length > 0)
    .map(([noun, children]) => formatCount(children.length, noun));
  const childrenText = countTexts.length > 0 ? `, with its ${joinWithAnd(countTexts)}` : '';
  return `“${title}” will be deleted for the whole team${childrenText}. Invoices are kept.`;
}
