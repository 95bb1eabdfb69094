import * as v from 'valibot';

import type { Formatter } from '../../core/formatter';
import {
  APPOINTMENT_TYPE_LABELS,
  CONSENT_STATE_LABELS,
  GEAR_CATEGORY_LABELS,
  HAZARD_CATEGORY_LABELS,
  INSPECTION_RESULT_LABELS,
  JOB_STATUS_LABELS,
  PROTECTION_TYPE_LABELS,
  REMINDER_OFFSET_LABELS,
  ROLE_LABELS,
} from '../../core/labels';
import { FIELD_DEFINITIONS, type FieldFormat } from './fieldDefinitions';

export interface FieldDescription {
  label: string;
  value: string;
}

interface DescriptionContext {
  formatter: Formatter;
  nameById: Record<string, string>;
}

// No value occurs in two enums, so one table serves every enum field.
const ENUM_LABELS: Record<string, string> = {
  ...ROLE_LABELS,
  ...JOB_STATUS_LABELS,
  ...APPOINTMENT_TYPE_LABELS,
  ...REMINDER_OFFSET_LABELS,
  ...PROTECTION_TYPE_LABELS,
  ...CONSENT_STATE_LABELS,
  ...HAZARD_CATEGORY_LABELS,
  ...INSPECTION_RESULT_LABELS,
  ...Object.fromEntries(
    Object.entries(GEAR_CATEGORY_LABELS).map(([category, { singular }]) => [category, singular]),
  ),
  draft: 'Draft',
  signed: 'Signed off',
  periodic: 'Inspection',
  pre_use: 'Pre-use check',
  imported: 'Imported',
};

function formatValue(value: unknown, format: FieldFormat, context: DescriptionContext): string {
  const { formatter, nameById } = context;
  switch (format) {
    case 'text':
      return String(value);
    case 'enum':
      return ENUM_LABELS[String(value)] ?? 'Unknown';
    case 'reference':
      return nameById[String(value)] ?? 'No longer on this phone';
    case 'date':
      return formatter.formatDate(String(value));
    case 'instant':
      return formatter.formatDateAndTime(String(value));
    case 'decimal':
      return formatter.formatDecimalInput(Number(value));
    case 'amount':
      return formatter.formatNumber(Number(value), 2);
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'object':
      return formatFieldLines(describeFields(v.parse(v.looseObject({}), value), context));
  }
}

export function formatFieldLines(fields: readonly FieldDescription[]): string {
  return fields.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

/** Omits blank fields, unless every field is blank: then the edit was to clear them. */
export function describeFields(
  fields: Record<string, unknown>,
  context: DescriptionContext,
): FieldDescription[] {
  // A copied name, such as `clientName`, replaces the reference that has the same label.
  const valueByLabel = new Map<string, string>();
  const definitions = Object.entries(FIELD_DEFINITIONS).filter(([name]) => name in fields);

  for (const [name, [label, format = 'text']] of definitions) {
    const values = [fields[name] ?? []].flat().filter((value) => value !== '');
    const texts = values.map((value) => formatValue(value, format, context));
    if (format === 'object' && texts.length > 1) {
      texts.forEach((text, index) => valueByLabel.set(`${label} ${index + 1}`, text));
    } else if (texts.length > 0) {
      valueByLabel.set(label, texts.join(', '));
    }
  }

  if (valueByLabel.size === 0)
    return definitions.map(([, [label]]) => ({ label, value: 'Cleared' }));
  return Array.from(valueByLabel, ([label, value]) => ({ label, value }));
}
