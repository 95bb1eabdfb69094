import * as v from 'valibot';

import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createJobFormSchema, listJobUpdateMutations } from '../../../src/features/jobs/jobForm';
import { buildJob, JOB_ID } from '../../helpers/recordBuilders';

const schema = createJobFormSchema(createHeadlessFakeServices().locale);

function parseForm(quotedAmount) {
  return v.safeParse(schema, { ...buildJob(), sitePin: null, quotedAmount });
}

it.each([
  ['85,50', 85.5],
  ['£1,000', 1000],
  ['0', 0],
  [' ', null],
])('reads quoted amount "%s" as %s', (text, expectedAmount) => {
  expect(parseForm(text)).toMatchObject({
    success: true,
    output: { quotedAmount: expectedAmount },
  });
});

it.each(['-5', 'about 800', '12.3456', '100000001'])('rejects quoted amount "%s"', (text) => {
  expect(parseForm(text).issues).toMatchObject([
    { message: 'Enter an amount like 860 or 85.50, up to 100 million' },
  ]);
});

it.each([
  [null, [['saveJob', undefined]]],
  [
    'quoted',
    [
      ['saveJob', undefined],
      ['setJobStatus', 'quoted'],
    ],
  ],
])('for status field %s sends %j', (status, expectedMutations) => {
  const mutations = listJobUpdateMutations(JOB_ID, { ...parseForm('860').output, status });

  expect(mutations.map(({ type, payload }) => [type, payload.status])).toEqual(expectedMutations);
});
