import { waitFor } from '@testing-library/react-native';

import { TEST_START_TIME } from '../../dev/fakes/fakeClock';
import { addDaysToDate, toLocalDate } from '../../src/domain/dates';
import { listGearEntries } from '../../src/features/gear/gearEntries';
import { buildGearItem, buildInspection, GEAR_ID } from './recordBuilders';

const CURRENT_DATE = toLocalDate(new Date(TEST_START_TIME));

export function expectServerEntries(owner, expectedEntries) {
  return waitFor(async () => {
    expect(listGearEntries(await owner.pullRecords(), CURRENT_DATE)).toMatchObject(expectedEntries);
  });
}

export async function seedFailure(owner, notes, gearId = GEAR_ID) {
  const payload = buildInspection({
    gearId,
    result: 'fail',
    notes,
    date: CURRENT_DATE,
    inspectorId: null,
  });
  await owner.pushMutations({ type: 'addGearInspection', payload });
}

/** Each item is due in 10 days. */
export function seedGear(owner, ...fieldsOfItems) {
  const firstUseDate = addDaysToDate(CURRENT_DATE, -170);
  const payloads = fieldsOfItems.map((fields) => buildGearItem({ firstUseDate, ...fields }));
  return owner.pushMutations(...payloads.map((payload) => ({ type: 'saveGearItem', payload })));
}
