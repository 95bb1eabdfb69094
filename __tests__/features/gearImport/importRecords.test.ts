import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { parseMutation } from '../../../src/domain/mutations/mutation';
import { buildGearCsv } from '../../../src/features/exports/csv/gearCsvFile';
import { listExportedGear } from '../../../src/features/exports/exportedGear';
import { partitionRows } from '../../../src/features/gearImport/duplicateRows';
import { buildImportMutations } from '../../../src/features/gearImport/importMutations';
import { parseGearCsv } from '../../../src/features/gearImport/parser/parseGearCsv';
import { applyMutations } from '../../../src/stores/replayMutations';
import { buildExportContext, storedText } from '../../helpers/exportContext';
import {
  buildGearItem,
  buildGearService,
  buildInspection,
  CREATION_TIME,
  OWNER_ID,
} from '../../helpers/recordBuilders';

/** Returns `context` with the new rows of `text` applied through the real mutation handlers. */
function importText(text, context = buildExportContext()) {
  const { records, currentTime } = context;
  const owner = records.member.get(OWNER_ID);
  const { newRows } = partitionRows(parseGearCsv(text).rows, records.gearItem.values());
  const mutations = buildImportMutations(newRows, {
    activeMembers: [owner],
    currentDate: currentTime.slice(0, 10),
    generateId: randomUUID,
  });
  const queue = mutations.map((mutation) => ({
    mutation: parseMutation(mutation),
    queuedAt: currentTime,
  }));
  return { ...context, records: applyMutations(records, queue, owner.userId) };
}

it('records "last inspected" as an imported inspection', () => {
  expect(listExportedGear(importText('Name,Last inspected\nRope,2027-01-01'))).toMatchObject([
    {
      status: 'ok',
      nextDueAt: '2027-06-30',
      inspections: [{ kind: 'imported', inspectorName: null }],
    },
  ]);
});

it.each([
  ['Quarantined,,', 'quarantined'],
  ['Quarantined,2027-01-01,', 'quarantined'],
  ['Quarantined,2027-01-01,Pass', 'quarantined'],
  ['OK,2027-01-01,Fail', 'quarantined'],
  [',,Fail', 'quarantined'],
  ['Retired,2027-01-01,Pass', 'retired'],
])('imports status, date and result "%s" as %s', (cells, expectedStatus) => {
  const context = importText(`Name,Status,Last inspected,Result\nRope,${cells}`);

  expect(listExportedGear(context)).toMatchObject([{ status: expectedStatus }]);
});

it('keeps the name of a holder who is not in the team in the notes', () => {
  expect(listExportedGear(importText('Name,Issued to,Notes\nRope,Jo Hale,Blue'))).toMatchObject([
    { issuedToId: null, notes: 'Blue\nIssued to Jo Hale' },
  ]);
});

describe('duplicates', () => {
  const HEADER = 'Name,Category,Serial\n';
  const CARABINER = 'HMS,carabiner,\n';

  it.each([
    ['six identical rows without serials, twice', CARABINER.repeat(6), CARABINER.repeat(6), 6],
    ['four identical rows, then six', CARABINER.repeat(4), CARABINER.repeat(6), 6],
    [
      'rows that share a batch number, twice',
      'HMS,carabiner,B7\n'.repeat(3),
      'HMS,carabiner,B7\n'.repeat(3),
      3,
    ],
    ['one serial under two names', 'Blue line,rope,R-1', 'Line 45 m,rope,r-1', 1],
    ['one serial in two categories', 'Blue line,rope,1', 'HMS,carabiner,1', 2],
    ['two names with the serial N/A', 'Blue line,rope,N/A', 'Red line,rope,N/A', 2],
  ])('counts the items after importing %s', (_, firstRows, secondRows, expectedCount) => {
    const { records } = importText(HEADER + secondRows, importText(HEADER + firstRows));

    expect(records.gearItem.size).toBe(expectedCount);
  });
});

describe('the gear export', () => {
  const ITEM_FIELDS = {
    name: '=2+5',
    category: 'friction_device',
    serial: '0048213377120045519',
    manufacturer: "'=Yale",
    purchaseDate: '2025-01-02',
    firstUseDate: '2025-02-03',
    retireByDate: '2035-03-04',
    inspectionIntervalDays: 90,
    serviceIntervalDays: 730,
    workingLoadLimit: '140 kg',
    kitName: 'Sam’s kit',
    issuedToId: OWNER_ID,
    notes: 'Quarantined once, since repaired\n14" bar',
  };
  const FAILURE = { result: 'fail', notes: 'Cut sheath', inspectorName: 'Tom Reed' };

  it('imports back with every field of the item', () => {
    const { content } = buildGearCsv(
      buildExportContext({ gearItem: [buildGearItem(ITEM_FIELDS)] }),
    );

    expect(listExportedGear(importText(content))).toMatchObject([
      { ...ITEM_FIELDS, status: 'overdue' },
    ]);
  });

  it.each([
    ['a monitored item', null, [{ result: 'monitor', notes: '- glazing' }]],
    ['a failed inspection', null, [FAILURE]],
    ['a failed pre-use check', null, [{}, { ...FAILURE, kind: 'pre_use', date: '2027-01-05' }]],
    [
      'a failure before a pass that did not release it',
      null,
      [{}, { ...FAILURE, date: '2026-12-01' }],
    ],
    ['a retired item', CREATION_TIME, [FAILURE]],
  ])('is identical after a round trip of %s', (_, retiredAt, inspections) => {
    const exportedFile = buildGearCsv(
      buildExportContext({
        gearItem: [buildGearItem({ ...ITEM_FIELDS, retiredAt })],
        gearInspection: inspections.map((fields) => buildInspection(fields)),
        gearService: [buildGearService()],
      }),
    );

    expect(buildGearCsv(importText(exportedFile.content))).toEqual(exportedFile);
  });

  it('imports back with arbitrary text', () => {
    const property = fc.property(
      fc.record({ name: storedText, serial: storedText, notes: storedText }),
      (fields) => {
        const { content } = buildGearCsv(buildExportContext({ gearItem: [buildGearItem(fields)] }));

        expect(parseGearCsv(content)).toMatchObject({ rows: [fields], errors: [] });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
