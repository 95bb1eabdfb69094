// What the CSV exports write and the gear import reads back.

/** The header of each gear column. Users' spreadsheets depend on these, so never rename one. */
export const GEAR_CSV_HEADERS = {
  name: 'Name',
  category: 'Category',
  serial: 'Serial',
  manufacturer: 'Manufacturer',
  purchaseDate: 'Purchase date',
  firstUseDate: 'First use date',
  retireByDate: 'Retire by',
  inspectionIntervalDays: 'Inspection interval (days)',
  serviceIntervalDays: 'Service interval (days)',
  workingLoadLimit: 'Working load limit',
  kitName: 'Kit',
  issuedToName: 'Issued to',
  status: 'Status',
  nextDueAt: 'Next due',
  lastInspectedAt: 'Last inspected',
  lastResult: 'Last result',
  inspectorName: 'Inspector',
  inspectionNotes: 'Inspection notes',
  quarantinedAt: 'Quarantined on',
  quarantinedBy: 'Quarantined by',
  quarantineReason: 'Quarantine reason',
  lastServicedAt: 'Last serviced',
  servicedBy: 'Serviced by',
  serviceNotes: 'Service work',
  notes: 'Notes',
};

/**
 * Matches the text that an export prefixes with an apostrophe, so that a spreadsheet does not run
 * it. Text that starts with an apostrophe is included, which makes the guard reversible.
 */
export const FORMULA_PATTERN = /^['=+\-@\t\r]/;

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
