import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import { payloadSchemaByType } from '../../../src/domain/mutations/payloadSchemas';
import { ENTITY_NAMES } from '../../../src/domain/records/entities';
import { applyChanges } from '../../../src/domain/recordSet';
import { describeEntry, formatEntryText } from '../../../src/features/unsavedWork/describeEntry';
import { createMutationEntry, createRecordEntry } from '../../../src/sync/unsavedEntries';
import { attemptMutation, MEMBER, OWNER } from '../../domain/mutations/teamState';
import { createRandom, generateMutation } from '../../helpers/mutationGenerator';
import {
  ASSESSMENT_ID,
  buildAssessment,
  buildClient,
  buildHazard,
  buildInvoice,
  buildJob,
  buildRecordSet,
  CREATION_TIME,
  JOB_ID,
} from '../../helpers/recordBuilders';

// A UUID, a snake_case value, an ISO date, SVG path data or an unformatted value.
const INTERNAL_VALUE_PATTERN =
  /[\da-f]{8}-[\da-f]{4}|[a-z]_[a-z]|\d{4}-\d\d-\d\d|: M\d|\[object|\b(null|undefined|true|false|NaN|Unknown)\b/;

const formatter = createFormatter(createHeadlessFakeServices().locale);
const jobRecords = buildRecordSet({
  client: [buildClient()],
  job: [buildJob()],
  assessment: [buildAssessment()],
});

function buildEntry(mutation, reasonCode, records = jobRecords) {
  const queuedMutation = { id: 'mutation-id', mutation, queuedAt: CREATION_TIME };
  return createMutationEntry({ records }, queuedMutation, reasonCode);
}

function describeMutation(mutation, reasonCode = 'record_deleted', records = jobRecords) {
  return describeEntry(buildEntry(mutation, reasonCode, records), formatter);
}

/** Returns the text of each mutation and changed record in a generated history. */
function generateEntryTexts() {
  const random = createRandom(1);
  const entryTexts = [];
  let records = buildRecordSet({ member: [OWNER, MEMBER] });
  for (let stepIndex = 0; stepIndex < 1_500; stepIndex++) {
    const mutation = generateMutation(records, OWNER, random);
    entryTexts.push({
      kind: mutation.type,
      text: formatEntryText(describeMutation(mutation, 'forbidden', records)),
    });
    const { changes } = attemptMutation(records, mutation, OWNER);
    records = applyChanges(records, changes);
    for (const change of changes.filter(({ record }) => record !== null)) {
      const entry = createRecordEntry({ records }, change, 'server_restored', CREATION_TIME);
      entryTexts.push({
        kind: change.entity,
        text: formatEntryText(describeEntry(entry, formatter)),
      });
    }
  }
  return entryTexts;
}

const entryTexts = generateEntryTexts();

it.each([...Object.keys(payloadSchemaByType), ...ENTITY_NAMES])(
  'describes %s without an id or an enum value',
  (expectedKind) => {
    const texts = entryTexts.filter(({ kind }) => kind === expectedKind).map(({ text }) => text);

    expect(texts).not.toHaveLength(0);
    expect(texts.find((text) => INTERNAL_VALUE_PATTERN.test(text))).toBeUndefined();
  },
);

it('lists what was entered for a hazard', () => {
  const payload = buildHazard({ controls: 'Exclusion zone' });

  expect(formatEntryText(describeMutation({ type: 'saveHazard', payload }))).toContain(
    'Job: Crown reduction\nDescription: Deadwood\nCategory: Tree condition\nLikelihood: 2\nSeverity: 3\nControl measures: Exclusion zone',
  );
});

it.each([true, false])(
  'mentions a hazard report only if one was queued: %s',
  (isHazardReported) => {
    const entry = buildEntry({ type: 'saveHazard', payload: buildHazard() }, 'assessment_signed');

    const { reason } = describeEntry({ ...entry, isHazardReported }, formatter);

    expect(reason.includes('reported on the job instead')).toBe(isHazardReported);
  },
);

it('names the record of a deletion', () => {
  const { subtitle } = describeMutation({ type: 'deleteJob', payload: { id: JOB_ID } });

  expect(subtitle).toMatch(/^Crown reduction · /);
});

it('shows an edit that only cleared a field', () => {
  const { fields } = describeMutation({
    type: 'updateAssessment',
    payload: { id: ASSESSMENT_ID, hospital: '' },
  });

  expect(fields).toEqual([{ label: 'Nearest hospital', value: 'Cleared' }]);
});

it('lists each invoice line with its unrounded price', () => {
  const lines = [
    { description: 'Reduce crown', qty: 2, unitPrice: 150 },
    { description: 'Chip', qty: 1.5, unitPrice: 33.3333 },
  ];

  const { fields } = describeMutation({ type: 'saveInvoice', payload: buildInvoice({ lines }) });

  expect(fields).toContainEqual({
    label: 'Line 2',
    value: 'Description: Chip\nQuantity: 1.5\nUnit price: 33.3333',
  });
});
