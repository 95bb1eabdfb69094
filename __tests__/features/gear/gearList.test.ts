import { randomUUID } from 'node:crypto';

import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import { addDaysToDate } from '../../../src/domain/dates';
import { describeGearStatus, getGearWarning } from '../../../src/features/gear/gearDescriptions';
import { listGearEntries, needsAttention } from '../../../src/features/gear/gearEntries';
import {
  filterByStatus,
  groupByCategory,
  listStatusFilterOptions,
  searchGear,
} from '../../../src/features/gear/gearFilters';
import { listGearScopes, listKits } from '../../../src/features/gear/gearScopes';
import {
  buildGearItem,
  buildGearService,
  buildInspection,
  buildRecordSet,
  CREATION_TIME,
  GEAR_ID,
  OWNER_ID,
} from '../../helpers/recordBuilders';

const CURRENT_DATE = '2027-01-12';
const formatter = createFormatter(createHeadlessFakeServices().locale);

function buildEntries(fieldsOfItems, otherRecords = {}) {
  const gearItem = fieldsOfItems.map(({ daysUntilDue = 100, ...fields }) =>
    buildGearItem({
      id: randomUUID(),
      firstUseDate: addDaysToDate(CURRENT_DATE, daysUntilDue - 180),
      ...fields,
    }),
  );
  return listGearEntries(buildRecordSet({ gearItem, ...otherRecords }), CURRENT_DATE);
}

const listNames = (entries) => entries.map(({ gearItem }) => gearItem.name);

describe('order', () => {
  const entries = buildEntries(
    [
      { name: 'Retired', retiredAt: CREATION_TIME, daysUntilDue: -50 },
      { name: 'Rope 10' },
      { name: 'Rope 2' },
      { name: 'Due soon', daysUntilDue: 14 },
      { name: 'Overdue', daysUntilDue: -1 },
      { name: 'Very overdue', daysUntilDue: -30 },
      { name: 'Failed', id: GEAR_ID },
    ],
    { gearInspection: [buildInspection({ result: 'fail' })] },
  );
  const urgentNames = ['Failed', 'Very overdue', 'Overdue', 'Due soon'];

  it('sorts by urgency and then by name', () => {
    expect(listNames(entries)).toEqual([...urgentNames, 'Rope 2', 'Rope 10', 'Retired']);
  });

  it('flags quarantined, overdue and due soon gear for attention', () => {
    expect(listNames(entries.filter(needsAttention))).toEqual(urgentNames);
  });

  it.each([
    ['due in 14 days', { serviceIntervalDays: 94 }, true],
    ['due in 15 days', { serviceIntervalDays: 95 }, false],
    ['overdue on retired gear', { serviceIntervalDays: 30, retiredAt: CREATION_TIME }, false],
  ])('flags a service that is %s for attention: %s', (_, fields, isFlagged) => {
    expect(buildEntries([fields]).some(needsAttention)).toBe(isFlagged);
  });

  it('groups by category in a fixed order', () => {
    const groups = groupByCategory(buildEntries([{ category: 'helmet' }, {}, {}]));

    expect(groups.map(({ title }) => title)).toEqual(['Ropes · 2', 'Helmets · 1']);
  });
});

describe('filters', () => {
  it.each(['LINE climb', 'r-0412', 'r0412', ' R 0412 ', 'marlow'])(
    'finds an item by "%s"',
    (query) => {
      const entries = buildEntries([{ serial: 'R-0412', manufacturer: 'Marlow' }, { name: 'Saw' }]);

      expect(listNames(searchGear(entries, query))).toEqual(['Climbing line 45 m']);
    },
  );

  it('offers the statuses that have gear, and the selected one', () => {
    const options = listStatusFilterOptions(buildEntries([{}, { daysUntilDue: 3 }]), 'overdue');

    expect(options.map(({ label }) => label)).toEqual(['All 2', 'Overdue 0', 'Due soon 1', 'OK 1']);
  });

  it('lists an overdue service without changing the status', () => {
    const entries = buildEntries([{ serviceIntervalDays: 30 }, {}]);

    expect(filterByStatus(entries, 'service_due')).toMatchObject([
      { status: 'ok', nextService: { status: 'overdue' } },
    ]);
  });

  it('moves only the service date when a service is logged', () => {
    const entries = buildEntries([{ id: GEAR_ID, serviceIntervalDays: 90, daysUntilDue: -1 }], {
      gearService: [buildGearService({ date: CURRENT_DATE })],
    });

    expect(entries).toMatchObject([{ status: 'overdue', nextService: { date: '2027-04-12' } }]);
  });

  it('merges kit names that differ in letter case or apostrophe', () => {
    const kits = listKits(buildEntries([{ kitName: 'Tom’s kit' }, { kitName: "tom's Kit" }, {}]));

    expect(kits).toMatchObject([{ name: 'Tom’s kit', entries: [{}, {}] }]);
  });

  it('limits Mine to the gear that is issued to the member', () => {
    const entries = buildEntries([
      { name: 'Harness', issuedToId: OWNER_ID },
      { issuedToId: randomUUID() },
      {},
    ]);

    const scope = listGearScopes(entries, OWNER_ID).find(({ name }) => name === 'Mine');

    expect(listNames(scope.entries)).toEqual(['Harness']);
  });
});

describe('describeGearStatus', () => {
  it.each([
    [{ daysUntilDue: 15 }, 'Due 27 Jan'],
    [{ daysUntilDue: 10 }, 'Due in 10 days'],
    [{ daysUntilDue: 0 }, 'Due today'],
    [{ daysUntilDue: -1 }, 'Was due yesterday'],
    [{ daysUntilDue: -3 }, 'Was due 3 days ago'],
    [{ retireByDate: '2027-01-24' }, 'Retire in 12 days'],
    [{ retireByDate: '2027-01-11', daysUntilDue: -30 }, 'Past its retire-by date'],
  ])('describes %j as "%s"', (fields, expectedText) => {
    const [entry] = buildEntries([fields]);

    expect(describeGearStatus(entry, CURRENT_DATE, formatter)).toBe(expectedText);
  });

  it.each([
    ['Core exposed', 'Core exposed'],
    ['', 'Failed an inspection'],
  ])('gives the reason for a quarantine with the note "%s"', (notes, expectedText) => {
    const [entry] = buildEntries([{ id: GEAR_ID }], {
      gearInspection: [buildInspection({ result: 'fail', notes })],
    });

    expect(getGearWarning(entry).text).toBe(expectedText);
  });
});
