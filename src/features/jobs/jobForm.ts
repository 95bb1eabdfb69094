import * as v from 'valibot';

import {
  allowBlankText,
  createNumberTextSchema,
  createRequiredSchema,
} from '../../core/formSchemas';
import type { LocaleSettings } from '../../core/locale';
import { MAX_PRICE } from '../../domain/limits';
import type { Mutation, Payloads } from '../../domain/mutations/mutation';
import {
  jobFields,
  jobStatusSchema,
  quotedAmountSchema,
  type Job,
  type JobStatus,
} from '../../domain/records/job';
import type { Coordinates } from '../../services/deviceServices';

interface CommonFields extends Pick<Job, 'description' | 'siteAddress'> {
  sitePin: Coordinates | null;
  /** Null keeps the stored status, which another device can change while the form is open. */
  status: JobStatus | null;
}

export type JobInput = CommonFields & {
  clientId: string | null;
  title: string | null;
  quotedAmount: string;
};
export type JobValues = CommonFields & Pick<Job, 'clientId' | 'title' | 'quotedAmount'>;

export function createQuoteTextSchema(locale: LocaleSettings): v.GenericSchema<string, number> {
  const example = `860 or 85${locale.decimalSeparator}50`;
  const message = `Enter an amount like ${example}, up to ${MAX_PRICE / 1e6} million`;
  return createNumberTextSchema(quotedAmountSchema, locale, message);
}

export function createJobFormSchema(locale: LocaleSettings): v.GenericSchema<JobInput, JobValues> {
  return v.object({
    clientId: createRequiredSchema(jobFields.clientId, 'Choose who the job is for'),
    title: createRequiredSchema(jobFields.title, 'Enter a title for the job'),
    description: v.unwrap(jobFields.description),
    siteAddress: v.unwrap(jobFields.siteAddress),
    sitePin: v.nullable(
      v.object({ latitude: v.unwrap(jobFields.siteLat), longitude: v.unwrap(jobFields.siteLng) }),
    ),
    quotedAmount: allowBlankText(createQuoteTextSchema(locale)),
    status: v.nullable(jobStatusSchema),
  });
}

export function getSitePin({ siteLat, siteLng }: Job): Coordinates | null {
  return siteLat === null || siteLng === null ? null : { latitude: siteLat, longitude: siteLng };
}

export function createJobPayload(
  id: string,
  { sitePin, status, ...fields }: JobValues,
): Payloads['saveJob'] {
  return {
    id,
    ...fields,
    siteLat: sitePin?.latitude ?? null,
    siteLng: sitePin?.longitude ?? null,
    status: status ?? undefined,
  };
}

/** `saveJob` applies `status` only on creation, so an existing job needs `setJobStatus`. */
export function listJobUpdateMutations(id: string, values: JobValues): Mutation[] {
  const { status } = values;
  const saveMutation: Mutation = {
    type: 'saveJob',
    payload: createJobPayload(id, { ...values, status: null }),
  };
  if (status === null) return [saveMutation];
  return [saveMutation, { type: 'setJobStatus', payload: { id, status } }];
}
