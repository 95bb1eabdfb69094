import { buildInvoice } from '../../helpers/recordBuilders';
import { signUpOwner } from '../../helpers/testAccounts';
import { setUpServer } from '../../server/apiSuite';
import { buildJobMutations, buildMutation } from '../../server/mutationBuilders';

const SAVE_COUNT = 20;

const server = setUpServer('postgres');

it('gives twenty concurrent saves on PostgreSQL twenty consecutive numbers', async () => {
  const owner = await signUpOwner(server);
  await owner.pushMutations(...buildJobMutations());
  const expectedNumbers = Array.from(
    { length: SAVE_COUNT },
    (_, index) => `PF-${String(index + 1).padStart(4, '0')}`,
  );

  await Promise.all(
    Array.from({ length: SAVE_COUNT }, () =>
      owner.pushMutations(buildMutation('saveInvoice', buildInvoice())),
    ),
  );

  const records = await owner.pullRecords();
  expect(Array.from(records.invoice.values(), ({ number }) => number).sort()).toEqual(
    expectedNumbers,
  );
});
