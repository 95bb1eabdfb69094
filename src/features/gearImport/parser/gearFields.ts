import { GEAR_CSV_HEADERS } from '../../../core/csvFormat';
import { listTerms, normalizeTerm } from './synonyms';

// Other headers for each field, best match first.
const HEADER_SYNONYMS = [
  [
    'name',
    'item name, gear name, equipment name, product name, item description, equipment, gear, item, product, description, make and model, make model, model',
  ],
  ['category', 'type, gear type, item type, equipment type, kit type, kind, group'],
  [
    'serial',
    'serial number, serial no, serial num, s/n, ser no, unique id, id number, id no, asset number, asset id, id',
  ],
  ['manufacturer', 'make, brand, maker, made by, mfr, mfg'],
  [
    'purchaseDate',
    'date of purchase, date purchased, purchased, purchased on, date bought, bought, bought on',
  ],
  [
    'firstUseDate',
    'date of first use, first use, first used, date first used, in service date, date in service, date into service',
  ],
  ['retireByDate', 'retire by date, retirement date, expiry date, expiry, expires, end of life'],
  [
    'inspectionIntervalDays',
    'inspection frequency, inspection period, inspect every, exam interval, examination interval, exam frequency, examination frequency, interval, frequency',
  ],
  ['serviceIntervalDays', 'service frequency, service every, maintenance interval'],
  ['workingLoadLimit', 'wll, swl, safe working load, swl/wll, wll/swl'],
  ['kitName', 'kit name, kit bag, set'],
  ['issuedToName', 'assigned to, used by, user, climber'],
  [
    'status',
    'current status, state, in service, in use, active, fit for use, safe to use, safe for use',
  ],
  [
    'lastInspectedAt',
    'last inspected at, last inspection, last inspection date, last inspected date, date last inspected, date of last inspection, inspection date, date inspected, inspected on, last checked, last examined, last exam, last exam date, last examination, last thorough examination, date of last exam, date of last examination, date of last thorough examination, date of examination, examination date, exam date, date examined, last loler, loler date',
  ],
  [
    'nextDueAt',
    'next due date, next inspection, next inspection date, next inspection due, date of next inspection, next exam, next exam date, next exam due, next examination, next examination due, date of next exam, date of next examination, next loler, loler due, due date, due',
  ],
  [
    'lastResult',
    'inspection result, exam result, result, pass/fail, pass or fail, p/f, passed, outcome, condition',
  ],
  ['inspectorName', 'inspected by, checked by, examiner, examined by'],
  ['inspectionNotes', 'defects, defects found, findings'],
  ['isQuarantined', 'quarantine, in quarantine, out of service, failed'],
  ['quarantinedAt', 'quarantine date, date quarantined'],
  ['quarantinedBy', 'failed by'],
  ['quarantineReason', 'reason for quarantine'],
  [
    'isRetired',
    'retired on, retired at, retired date, date retired, scrapped, disposed, disposal date, withdrawn, date withdrawn',
  ],
  ['lastServicedAt', 'last service, last service date, service date, date serviced'],
  ['servicedBy', 'workshop'],
  ['serviceNotes', 'work done'],
  ['notes', 'comments, remarks, service notes, details, description'],
] as const;

export type GearField = (typeof HEADER_SYNONYMS)[number][0];

/** The field of each column, by column index. A null column is not imported. */
export type ColumnFields = readonly (GearField | null)[];

export const GEAR_FIELDS = HEADER_SYNONYMS.map(([field]) => field);

export const GEAR_FIELD_LABELS: Record<GearField, string> = {
  ...GEAR_CSV_HEADERS,
  isQuarantined: 'Quarantined (yes or no)',
  isRetired: 'Retired (yes or no)',
};

/** Drops a unit or a format hint, as in "Interval in days", "Bought (dd/mm/yy)" and "In use Y/N". */
function normalizeHeader(header: string): string {
  return normalizeTerm(header.replace(/\([^()]*\)|\by(es)?\/no?\b/gi, '')).replace(
    /(in)?(day|week|month|year)$/,
    '',
  );
}

const TERMS_BY_FIELD = HEADER_SYNONYMS.map(([field, synonyms]) => ({
  field,
  terms: [normalizeHeader(GEAR_FIELD_LABELS[field]), ...listTerms(synonyms)],
}));

/** Matches each field to at most one column. */
export function matchColumns(headers: readonly string[]): ColumnFields {
  const headerTerms = headers.map(normalizeHeader);
  const columnFields = headers.map((): GearField | null => null);
  for (const { field, terms } of TERMS_BY_FIELD) {
    const columnIndex = terms
      .map((term) => headerTerms.indexOf(term))
      .find((index) => columnFields[index] === null);
    if (columnIndex !== undefined) columnFields[columnIndex] = field;
  }
  return columnFields;
}

/** Returns `columnFields` with `field` moved to the column at `columnIndex`. */
export function assignColumn(
  columnFields: ColumnFields,
  columnIndex: number,
  field: GearField | null,
): ColumnFields {
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
