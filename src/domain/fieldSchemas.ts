import Big from 'big.js';
import * as v from 'valibot';

import { isCalendarDate, type IsoInstant } from './dates';
import { MAX_ADDRESS_LENGTH, MAX_LIST_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

type TextSchema = v.GenericSchema<string, string>;

// PostgreSQL rejects NUL and lone surrogates. The group captures a valid pair, which is kept.
// Babel compiles the `u` flag to a pattern that also consumes the code unit before a lone surrogate.
const UNSTORABLE_CHARACTERS = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

function createTextSchema(maxLength: number): TextSchema {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(UNSTORABLE_CHARACTERS, '$1').trim()),
    v.maxLength(maxLength),
  );
}

/** Makes `schema` a record field that is null when it is absent. */
export function defaultToNull<Schema extends v.GenericSchema>(
  schema: Schema,
): v.NullishSchema<Schema, null> {
  return v.nullish(schema, null);
}

function convertEmptyToNull(schema: TextSchema): v.GenericSchema<string, string | null> {
  return v.pipe(
    schema,
    v.transform((text) => (text === '' ? null : text)),
  );
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      (issue) => `must be an integer from ${min} to ${max}; received ${issue.received}`,
    ),
  );
}

export function createDecimalSchema(
  min: number,
  max: number,
  decimalCount: number,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check(
      (value) => value >= min && value <= max && Big(value).round(decimalCount).eq(value),
      (issue) =>
        `must be from ${min} to ${max} with at most ${decimalCount} decimals; received ${issue.received}`,
    ),
  );
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const nameSchema = v.pipe(shortTextSchema, v.nonEmpty());

export const optionalShortTextSchema = defaultToNull(convertEmptyToNull(shortTextSchema));
export const optionalAddressSchema = defaultToNull(convertEmptyToNull(addressSchema));
export const optionalNoteSchema = defaultToNull(convertEmptyToNull(noteSchema));

// PostgreSQL returns UUIDs in lower case.
export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** The id of an assessment, hazard or hazard report, which can be derived from another id. */
export const textIdSchema = v.pipe(v.string(), v.regex(/^[\w.-]{1,300}$/));

export const idListSchema = v.pipe(
  v.array(idSchema),
  v.maxLength(MAX_LIST_LENGTH),
  v.transform((ids) => [...new Set(ids)]),
);

export const dateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, (issue) => `must be a YYYY-MM-DD date; received ${issue.received}`),
);

const INSTANT_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|\+00:00)$/;

// Nearly every instant arrives in this form, and `toISOString` is the slowest step of a push.
function normalizeInstant(text: string): IsoInstant {
  return /\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString();
}

export const instantSchema = v.pipe(
  v.string(),
  v.check(
    (text) => INSTANT_PATTERN.test(text) && isCalendarDate(text.slice(0, 10)),
    (issue) => `must be an ISO 8601 instant in UTC; received ${issue.received}`,
  ),
  v.transform(normalizeInstant),
);
