import * as v from 'valibot';

import { taxRateSchema } from '../domain/records/team';
import type { LocaleSettings } from './locale';
import { parseDecimal } from './parseDecimal';

// A form's schema reuses the domain's field schemas and only adds the user-facing messages.

/** The message for an issue that has none of its own. */
export function describeFormIssue(issue: v.BaseIssue<unknown>): string {
  switch (issue.type) {
    case 'max_length':
      return `Use at most ${String(issue.requirement)} characters. This has ${issue.received}.`;
    case 'min_length':
      return `Use at least ${String(issue.requirement)} characters`;
    case 'rfc_email':
      return 'Enter an email address like you@example.com';
    default:
      return 'Fill this in';
  }
}

/** Shows `message` when the field is blank or nothing is chosen, then applies `schema`. */
export function createRequiredSchema<Input, Output>(
  schema: v.GenericSchema<Input, Output>,
  message: string,
): v.GenericSchema<Input | null, Output> {
  return v.pipe(
    v.custom<Input>((value) => String(value ?? '').trim() !== '', message),
    schema,
  );
}

/** Reads typed text as a number that `schema` accepts. `message` says what is allowed. */
export function createNumberTextSchema(
  schema: v.GenericSchema<number>,
  locale: LocaleSettings,
  message: string,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => parseDecimal(text, locale.decimalSeparator) ?? NaN),
    v.check((value) => v.is(schema, value), message),
  );
}

/** Accepts a trailing percent sign. */
export function createTaxRateSchema(locale: LocaleSettings): v.GenericSchema<string, number> {
  const message = 'Enter a rate from 0 to 100, with up to 3 decimals';
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/%\s*$/, '')),
    createNumberTextSchema(taxRateSchema, locale, message),
  );
}

/** Reads blank text as null, and anything else with `schema`. */
export function allowBlankText<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string, Output | null> {
  const blankSchema = v.pipe(
    v.string(),
    v.transform(() => null),
  );
  return v.lazy((text) => (String(text).trim() === '' ? blankSchema : schema));
}
