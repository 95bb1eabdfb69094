import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { buildGearCsv } from '../../../src/features/exports/csv/gearCsvFile';
import { buildJobsCsv, buildTasksCsv } from '../../../src/features/exports/csv/jobCsvFiles';
import { buildExportContext, storedText } from '../../helpers/exportContext';
import {
  buildGearItem,
  buildInspection,
  buildJob,
  buildTask,
  JOB_ID,
  OWNER_ID,
} from '../../helpers/recordBuilders';

function parseRows({ content }) {
  return parse(content, { bom: true, columns: true });
}

function exportGearItem(fields) {
  return buildGearCsv(buildExportContext({ gearItem: [buildGearItem(fields)] }));
}

it.each([
  [
    'jobs',
    buildJobsCsv,
    'Title,Status,Client,Client phone,Client email,Site address,Latitude,Longitude,Description,Tree protection,Consent,Consent reference,Last updated,Quoted amount (before tax),Currency',
  ],
  ['tasks', buildTasksCsv, 'Task,Job,Client,Assigned to,Due,Done,Done at'],
  [
    'gear',
    buildGearCsv,
    'Name,Category,Serial,Manufacturer,Purchase date,First use date,Retire by,Inspection interval (days),Service interval (days),Working load limit,Kit,Issued to,Status,Next due,Last inspected,Last result,Inspector,Inspection notes,Quarantined on,Quarantined by,Quarantine reason,Last serviced,Serviced by,Service work,Notes',
  ],
])(
  'starts the %s file with a byte-order mark and the documented columns',
  (_, buildFile, expectedHeader) => {
    expect(buildFile(buildExportContext(), []).content).toBe(`\uFEFF${expectedHeader}\r\n`);
  },
);

describe('cells', () => {
  it.each(['=2+5', '+44 1584', '-1+1', '@SUM(A1)', '=2+5\nsecond line'])(
    'writes %j as text',
    (name) => {
      expect(parseRows(exportGearItem({ name }))[0].Name).toBe(`'${name}`);
    },
  );

  it('leaves a negative longitude as a number', () => {
    const context = buildExportContext({ job: [buildJob({ siteLat: 52.37, siteLng: -2.71 })] });

    expect(buildJobsCsv(context).content).toContain(',52.37,-2.71,');
  });

  it('quotes and doubles a quotation mark, and quotes a line break', () => {
    const { content } = exportGearItem({ name: 'Saw 14" bar', notes: 'Chaîne usée\nRéparée' });

    expect(content).toContain('"Saw 14"" bar"');
    expect(content).toContain('"Chaîne usée\nRéparée"');
  });

  it('leaves a long serial unchanged', () => {
    const serial = '0048213377120045519';

    expect(parseRows(exportGearItem({ serial }))[0].Serial).toBe(serial);
  });

  it('preserves arbitrary text and never starts a cell with a formula', () => {
    const property = fc.property(storedText, storedText, (name, notes) => {
      const rows = parseRows(exportGearItem({ name, notes }));
      const cells = rows.flatMap((row) => [row.Name, row.Notes]);

      expect(cells.map((cell) => cell.replace(/^'/, ''))).toEqual([name, notes]);
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('rows', () => {
  it('gives a member no price', () => {
    const context = buildExportContext(
      { job: [buildJob({ quotedAmount: 860 })] },
      { canSeePrices: false },
    );

    expect(buildJobsCsv(context).content).not.toMatch(/860|Quoted|GBP/);
  });

  it('writes the tasks of the chosen job with names and local times', () => {
    const otherJob = buildJob({ id: randomUUID() });
    const context = buildExportContext({
      job: [buildJob(), otherJob],
      task: [
        buildTask({ assigneeId: OWNER_ID, dueAt: '2027-07-01T07:00:00.000Z' }),
        buildTask({ jobId: otherJob.id }),
      ],
    });

    expect(parseRows(buildTasksCsv(context, [JOB_ID]))).toMatchObject([
      {
        Job: 'Crown reduction',
        Client: 'Mill House',
        'Assigned to': 'Sam Birch',
        Due: '2027-07-01 08:00',
        Done: 'No',
      },
    ]);
  });

  it('keeps a failed pre-use check apart from the last inspection', () => {
    const context = buildExportContext({
      gearItem: [buildGearItem()],
      gearInspection: [
        buildInspection({ date: '2027-01-01' }),
        buildInspection({ date: '2027-01-05', kind: 'pre_use', result: 'fail' }),
      ],
    });

    expect(parseRows(buildGearCsv(context))).toMatchObject([
      {
        Status: 'Quarantined',
        'Last inspected': '2027-01-01',
        'Last result': 'Pass',
        'Quarantined on': '2027-01-05',
      },
    ]);
  });
});
