import type { IsoDate } from '../../../domain/dates';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits';
import {
  DEFAULT_INSPECTION_INTERVAL_DAYS,
  MAX_INSPECTION_INTERVAL_DAYS,
  MAX_SERVICE_INTERVAL_DAYS,
  type GearCategory,
  type GearItem,
  type InspectionResult,
} from '../../../domain/records/gear';
import {
  findGearCategory,
  findLeadingStatus,
  parseFlagCell,
  parseResultCell,
  parseStatusCell,
  type OutOfUseStatus,
} from './choiceCells';
import { CellError, quoteCell } from './importErrors';
import { inferIntervalDays } from './intervalCells';
import type { RowReader } from './rowReader';

export interface GearRow extends Omit<
  GearItem,
  'id' | 'teamId' | 'issuedToId' | 'photoId' | 'createdAt' | 'retiredAt'
> {
  issuedToName: string | null;
  /** Null for an item in use, whose status follows from its dates. */
  status: OutOfUseStatus | null;
  lastInspectedAt: IsoDate | null;
  lastResult: InspectionResult | null;
  inspectorName: string | null;
  inspectionNotes: string | null;
  quarantinedAt: IsoDate | null;
  quarantinedBy: string | null;
  quarantineReason: string | null;
  lastServicedAt: IsoDate | null;
  servicedBy: string | null;
  serviceNotes: string | null;
}

function readName(reader: RowReader): string {
  if (reader.getCell('name') === '')
    reader.addError('name', new CellError('Give the item a name.'));
  return reader.readText('name', MAX_NAME_LENGTH) ?? '';
}

function readSerial(reader: RowReader): string | null {
  const text = reader.getCell('serial');
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    const message = `The spreadsheet shortened this to ${quoteCell(text)}. Format the column as text and type the serial again.`;
    reader.addError('serial', new CellError(message));
  }
  return reader.readText('serial', MAX_NAME_LENGTH);
}

function readCategory(reader: RowReader, fallbackCategory: GearCategory | undefined): GearCategory {
  if (!reader.hasColumn('category')) return findGearCategory(reader.getCell('name')) ?? 'other';

  const text = reader.getCell('category');
  const category = findGearCategory(text) ?? fallbackCategory;
  if (category === undefined) {
    const message =
      text === ''
        ? 'The category is empty.'
        : `${quoteCell(text)} isn’t one of Throwline’s categories.`;
    reader.addError('category', new CellError(message, 'unknown_category'));
  }
  return category ?? 'other';
}

/** Without an interval, "Next due" sets it, so that no item is due later than its row says. */
function readInspectionInterval(reader: RowReader, lastInspectedAt: IsoDate | null): number {
  const intervalDays = reader.readInterval('inspectionIntervalDays', MAX_INSPECTION_INTERVAL_DAYS);
  if (intervalDays !== null) return intervalDays;

  const nextDueAt = lastInspectedAt && reader.readDate('nextDueAt');
  if (lastInspectedAt === null || nextDueAt === null) return DEFAULT_INSPECTION_INTERVAL_DAYS;
  if (nextDueAt <= lastInspectedAt)
    reader.addError('nextDueAt', new CellError('This date isn’t after the last inspection.'));
  return Math.min(inferIntervalDays(lastInspectedAt, nextDueAt), MAX_INSPECTION_INTERVAL_DAYS);
}

/** Takes the worst status that any column gives, so that unsafe gear never arrives as OK. */
function readStatus(reader: RowReader, hasFailure: boolean): OutOfUseStatus | null {
  // Beside a status, a note such as "Quarantined in May, since repaired" is history.
  const freeTexts =
    reader.getCell('status') === ''
      ? reader.cells
      : [reader.getCell('lastResult'), ...reader.listUnmatchedCells()];
  const statuses = [
    reader.readValue('status', parseStatusCell),
    ...freeTexts.filter(Boolean).map(findLeadingStatus),
  ];
  if (statuses.includes('retired') || reader.readValue('isRetired', parseFlagCell))
    return 'retired';

  const isFlagged =
    statuses.includes('quarantined') || reader.readValue('isQuarantined', parseFlagCell);
  return hasFailure || isFlagged ? 'quarantined' : null;
}

/** The result is meaningful only while `reader.errors` is empty. */
export function readGearRow(
  reader: RowReader,
  fallbackCategory: GearCategory | undefined,
): GearRow {
  const { readText, readDate, readPastDate, readInterval } = reader;
  const lastInspectedAt = readPastDate('lastInspectedAt');
  const lastResult = reader.readValue('lastResult', parseResultCell);
  const quarantinedAt = readPastDate('quarantinedAt');
  return {
    name: readName(reader),
    category: readCategory(reader, fallbackCategory),
    serial: readSerial(reader),
    manufacturer: readText('manufacturer', MAX_NAME_LENGTH),
    purchaseDate: readDate('purchaseDate'),
    firstUseDate: readDate('firstUseDate'),
    retireByDate: readDate('retireByDate'),
    inspectionIntervalDays: readInspectionInterval(reader, lastInspectedAt),
    serviceIntervalDays: readInterval('serviceIntervalDays', MAX_SERVICE_INTERVAL_DAYS),
    workingLoadLimit: readText('workingLoadLimit', MAX_NAME_LENGTH),
    kitName: readText('kitName', MAX_NAME_LENGTH),
    issuedToName: readText('issuedToName', MAX_NAME_LENGTH),
    status: readStatus(reader, lastResult === 'fail' || quarantinedAt !== null),
    lastInspectedAt,
    lastResult,
    inspectorName: readText('inspectorName', MAX_NAME_LENGTH),
    inspectionNotes: readText('inspectionNotes', MAX_NOTE_LENGTH),
    quarantinedAt,
    quarantinedBy: readText('quarantinedBy', MAX_NAME_LENGTH),
    quarantineReason: readText('quarantineReason', MAX_NOTE_LENGTH),
    lastServicedAt: readPastDate('lastServicedAt'),
    servicedBy: readText('servicedBy', MAX_NAME_LENGTH),
    serviceNotes: readText('serviceNotes', MAX_NOTE_LENGTH),
    notes: readText('notes', MAX_NOTE_LENGTH),
  };
}
