import { GEAR_CSV_HEADERS as HEADERS } from '../../../core/csvFormat';
import {
  GEAR_CATEGORY_LABELS,
  GEAR_STATUS_LABELS,
  INSPECTION_RESULT_LABELS,
} from '../../../core/labels';
import { toLocalDate } from '../../../domain/dates';
import type { ExportContext } from '../exportContext';
import type { ExportFile } from '../exportFile';
import { listExportedGear, type ExportedGear } from '../exportedGear';
import { buildCsvFile, type CsvColumn } from './csvFile';

const GEAR_COLUMNS: CsvColumn<ExportedGear>[] = [
  [HEADERS.name, (entry) => entry.name],
  [HEADERS.category, (entry) => GEAR_CATEGORY_LABELS[entry.category].singular],
  [HEADERS.serial, (entry) => entry.serial],
  [HEADERS.manufacturer, (entry) => entry.manufacturer],
  [HEADERS.purchaseDate, (entry) => entry.purchaseDate],
  [HEADERS.firstUseDate, (entry) => entry.firstUseDate],
  [HEADERS.retireByDate, (entry) => entry.retireByDate],
  [HEADERS.inspectionIntervalDays, (entry) => entry.inspectionIntervalDays],
  [HEADERS.serviceIntervalDays, (entry) => entry.serviceIntervalDays],
  [HEADERS.workingLoadLimit, (entry) => entry.workingLoadLimit],
  [HEADERS.kitName, (entry) => entry.kitName],
  [HEADERS.issuedToName, (entry) => entry.issuedToName],
  [HEADERS.status, (entry) => GEAR_STATUS_LABELS[entry.status]],
  [HEADERS.nextDueAt, (entry) => entry.nextDueAt],
  [HEADERS.lastInspectedAt, (entry) => entry.inspections[0]?.date],
  [HEADERS.lastResult, ({ inspections: [last] }) => last && INSPECTION_RESULT_LABELS[last.result]],
  [HEADERS.inspectorName, (entry) => entry.inspections[0]?.inspectorName],
  [HEADERS.inspectionNotes, (entry) => entry.inspections[0]?.notes],
  [HEADERS.quarantinedAt, (entry) => entry.unresolvedFailures[0]?.date],
  [HEADERS.quarantinedBy, (entry) => entry.unresolvedFailures[0]?.inspectorName],
  [HEADERS.quarantineReason, (entry) => entry.unresolvedFailures[0]?.notes],
  [HEADERS.lastServicedAt, (entry) => entry.services[0]?.date],
  [HEADERS.servicedBy, (entry) => entry.services[0]?.servicedBy],
  [HEADERS.serviceNotes, (entry) => entry.services[0]?.notes],
  [HEADERS.notes, (entry) => entry.notes],
];

export function buildGearCsv(context: ExportContext, gearIds?: readonly string[]): ExportFile {
  const title = `Gear register ${toLocalDate(context.currentTime)}`;
  return buildCsvFile(title, GEAR_COLUMNS, listExportedGear(context, gearIds));
}
