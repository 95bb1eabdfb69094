import * as v from 'valibot';

import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import {
  createGearInput,
  createGearInputFromTemplate,
  createGearFormSchema,
} from '../../../src/features/gear/gearFormSchemas';
import { createInspectionFormSchema } from '../../../src/features/gear/inspectionFormSchemas';
import { planQuarantineRelease } from '../../../src/features/gear/quarantineRelease';
import { findSerialDuplicate } from '../../../src/features/gear/serials';
import { buildGearItem, buildInspection, GEAR_ID, OWNER_ID } from '../../helpers/recordBuilders';

const CURRENT_DATE = '2027-01-12';
const { locale } = createHeadlessFakeServices();

function getFieldErrors(schema, input) {
  return v.flatten(v.safeParse(schema, input).issues ?? []).nested;
}

describe('gear form', () => {
  const schema = createGearFormSchema(locale, CURRENT_DATE);

  it.each([
    ['name', ' ', 'Enter a name for this item'],
    ['category', null, 'Choose a category'],
    ['inspectionIntervalDays', '0', 'Enter between 1 and 365 days'],
    ['inspectionIntervalDays', '366', 'Enter between 1 and 365 days'],
    ['inspectionIntervalDays', '', 'Enter between 1 and 365 days'],
    ['serviceIntervalDays', '3651', 'Enter between 1 and 3650 days'],
    ['firstUseDate', '2027-01-13', 'Choose today or an earlier date'],
    ['firstUseDate', '2026-05-31', 'First use can’t be before the purchase date'],
  ])('rejects a %s of %j', (field, value, expectedMessage) => {
    const input = {
      ...createGearInput(buildGearItem({ purchaseDate: '2026-06-01' })),
      [field]: value,
    };

    expect(getFieldErrors(schema, input)).toEqual({ [field]: [expectedMessage] });
  });

  it('saves an unedited item unchanged', () => {
    const gearItem = buildGearItem({ serial: '0048213377120045519', serviceIntervalDays: 1000 });

    expect(gearItem).toMatchObject(v.parse(schema, createGearInput(gearItem)));
  });

  it('copies neither the serial nor the photo of a template', () => {
    const template = buildGearItem({ serial: 'C-1', photoId: GEAR_ID, manufacturer: 'DMM' });

    expect(createGearInputFromTemplate(template)).toMatchObject({
      serial: '',
      photoId: null,
      manufacturer: 'DMM',
    });
  });

  it.each([
    ['C-1101', { id: OWNER_ID, serial: ' c 1101' }, true],
    ['C-1101', { id: OWNER_ID, serial: 'C-110' }, false],
    ['C-1101', { id: GEAR_ID, serial: 'C-1101' }, false],
    [null, { id: OWNER_ID, serial: '' }, false],
  ])('compares the stored serial %j with %j: duplicate %s', (serial, candidate, isDuplicate) => {
    const gearItems = new Map([[GEAR_ID, buildGearItem({ serial })]]);

    expect(findSerialDuplicate(gearItems, candidate) !== undefined).toBe(isDuplicate);
  });
});

describe('inspection form', () => {
  it.each([
    [{}, undefined],
    [{ result: null }, { result: ['Choose a result'] }],
    [{ result: 'fail', notes: ' ' }, { notes: ['Say what you found'] }],
    [{ result: 'monitor' }, { notes: ['Say what you found'] }],
    [{ date: '2027-01-13' }, { date: ['Choose today or an earlier date'] }],
    [{ inspectorId: null }, { inspectorName: ['Enter the examiner’s name'] }],
  ])('validates %j with the errors %j', (fields, expectedErrors) => {
    const input = {
      result: 'pass',
      notes: '',
      date: CURRENT_DATE,
      inspectorId: OWNER_ID,
      inspectorName: '',
      ...fields,
    };

    expect(getFieldErrors(createInspectionFormSchema(CURRENT_DATE), input)).toEqual(expectedErrors);
  });
});

describe('planQuarantineRelease', () => {
  const earlierFailure = buildInspection({ result: 'fail', date: '2027-01-02', notes: 'Cut' });
  const laterFailure = buildInspection({ result: 'fail', date: '2027-01-10', notes: 'Glazed' });
  const failures = [earlierFailure, laterFailure];

  function planPass(fields = {}) {
    const pass = { kind: 'periodic', date: CURRENT_DATE, seenFailures: failures, ...fields };
    return planQuarantineRelease(failures, pass, createFormatter(locale));
  }

  it('describes every failure that it resolves', () => {
    expect(planPass()).toEqual({
      isReleased: true,
      resolvedFailureIds: [earlierFailure.id, laterFailure.id],
      message: expect.stringMatching(/2 Jan 2027 by Sam Birch: Cut\s+Failed 10 Jan 2027 .*Glazed/),
    });
  });

  it.each([
    ['a backdated pass', { date: '2027-01-09' }, [earlierFailure.id], 'dated after it'],
    ['an unseen failure', { seenFailures: [earlierFailure] }, [earlierFailure.id], 'A new fail'],
    ['a pre-use check', { kind: 'pre_use' }, [], 'Only a full inspection'],
  ])('keeps the quarantine for %s', (_name, fields, resolvedFailureIds, expectedReason) => {
    expect(planPass(fields)).toEqual({
      isReleased: false,
      resolvedFailureIds,
      message: expect.stringContaining(expectedReason),
    });
  });
});
