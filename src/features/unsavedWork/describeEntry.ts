import { describeErrorCode } from '../../core/errorMessages';
import type { Formatter } from '../../core/formatter';
import { joinDetails } from '../../core/text';
import type { UnsavedEntry } from '../../stores/unsavedWorkStore';
import { getContentFields } from '../../sync/unsavedEntries';
import { describeFields, formatFieldLines, type FieldDescription } from './describeFields';
import { TITLE_BY_ENTITY, TITLE_BY_MUTATION_TYPE } from './entryTitles';

interface EntryDescription {
  title: string;
  /** The name of the affected record, and the time. */
  subtitle: string;
  reason: string;
  fields: FieldDescription[];
  photoId: string | null;
}

// The codes that only this list has, and those whose usual message assumes an open form.
const REASON_BY_CODE: Record<string, string> = {
  server_restored: 'The server’s backup doesn’t have this, or has an older version of it.',
  photo_rejected: 'The photo couldn’t be uploaded. The other details were saved.',
  not_a_member: 'This hadn’t been sent when you stopped being in the team.',
  forbidden: 'You no longer had permission to do this when it was sent.',
  assessment_required: 'The job had no signed risk assessment when this was sent.',
};

function describeReason({ reasonCode, isHazardReported }: UnsavedEntry): string {
  if (isHazardReported) {
    return 'The risk assessment had already been signed off, so this hazard was reported on the job instead.';
  }
  return REASON_BY_CODE[reasonCode] ?? describeErrorCode(reasonCode);
}

export function describeEntry(entry: UnsavedEntry, formatter: Formatter): EntryDescription {
  const { content, nameById, occurredAt } = entry;
  const fields = getContentFields(content);
  return {
    title:
      content.kind === 'mutation'
        ? TITLE_BY_MUTATION_TYPE[content.mutation.type]
        : TITLE_BY_ENTITY[content.change.entity],
    subtitle: joinDetails(nameById[String(fields.id)], formatter.formatDateAndTime(occurredAt)),
    reason: describeReason(entry),
    fields: describeFields(fields, { formatter, nameById }),
    photoId: typeof fields.photoId === 'string' ? fields.photoId : null,
  };
}

export function formatEntryText({ title, subtitle, reason, fields }: EntryDescription): string {
  return `Not saved: ${title}\n${subtitle}\n${reason}\n\n${formatFieldLines(fields)}`.trimEnd();
}
