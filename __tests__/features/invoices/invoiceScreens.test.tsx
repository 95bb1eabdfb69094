import { screen, waitFor } from '@testing-library/react-native';

import { signUpTeamWithJob } from '../../helpers/jobTeam';
import { countRows, listNumberedNames, MAX_MOUNTED_ROW_COUNT } from '../../helpers/longLists';
import { buildInvoice, JOB_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  expectTexts,
  fillField,
  fillFields,
  pressButton,
  pressButtons,
  pressText,
} from '../../helpers/userActions';

const JOB_INVOICE_URL = `/invoice-edit?jobId=${JOB_ID}`;

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  ({ owner } = await signUpTeamWithJob(server));
});

function renderAsOwner(url) {
  return renderApp({ server, account: owner, url });
}

describe('invoice form', () => {
  async function addLine(description, qty, unitPrice) {
    await pressButton('Add line');
    await fillFields({ Description: description, Quantity: qty, 'Unit price': unitPrice });
    await pressButton('Save line');
  }

  it('opens the saved invoice with its totals and number', async () => {
    await renderAsOwner('/toolkit');
    await pressButtons(/^Invoices/, 'Create invoice', /^Client:/, /^Mill House/);
    await addLine('Reduce crown', '2', '150');
    await addLine('Chip and take away', '1', '100');

    await pressButton('Save invoice');

    await expectTexts('PF-0001', '£400.00', '£80.00', '£480.00', 'Preview PDF', 'Share');
  });

  it('updates the totals when a line and the tax rate change', async () => {
    await renderAsOwner(JOB_INVOICE_URL);

    await pressButton(/1 × £860.00/);
    await fillField('Unit price', '20,10');
    await pressButton('Save line');
    await fillField('Tax rate', '5');

    await expectTexts('£1.01', '£21.11');
  });

  it('previews its input without saving it', async () => {
    const { services } = await renderAsOwner(JOB_INVOICE_URL);
    await fillField('Tax rate', '10');

    await pressButton('Preview PDF');

    await waitFor(() => expect(services.pdfPrinter.previewedFiles[0]?.text).toContain('£946.00'));
    await expectServerRecords(owner, 'invoice', []);
  });

  it('saves a new invoice and waits for its number before sharing it', async () => {
    const { services } = await renderAsOwner(JOB_INVOICE_URL);

    await pressButton('Share');

    await waitFor(() => expect(services.fileSharer.sharedFiles[0]?.fileName).toMatch(/PF-0001/));
  });

  it('rejects a save after the only line is removed', async () => {
    await renderAsOwner(JOB_INVOICE_URL);

    await pressButtons(/1 × £860.00/, 'Remove line', 'Remove', 'Save invoice');

    await expectText('Add at least one line');
  });

  it('keeps typed lines when a job is chosen afterwards', async () => {
    await renderAsOwner('/invoice-edit');
    await addLine('Logs', '3', '95');

    await pressButtons(/^Job:/, /^Crown reduction/, 'Save invoice');

    await expectServerRecords(owner, 'invoice', [{ jobId: JOB_ID, subtotal: 285 }]);
  });

  it('saves without the job when another phone deletes it meanwhile', async () => {
    const app = await renderAsOwner(JOB_INVOICE_URL);
    await owner.pushMutations({ type: 'deleteJob', payload: { id: JOB_ID } });
    await app.resumeApp();
    await expectText(/The job was deleted/);

    await pressButton('Save invoice');

    await expectServerRecords(owner, 'invoice', [{ jobId: null, subtotal: 860 }]);
  });

  it('numbers two invoices saved offline in order once they sync', async () => {
    const app = await renderAsOwner('/invoices');
    await app.setConnected(false);
    for (const notes of ['First', 'Second']) {
      await pressButtons('Create invoice', /^Job:/, /^Crown reduction/);
      await fillField('Notes', notes);
      await pressButton('Save invoice');
      await expectText('Number pending');
      await pressButton('Back');
    }

    await app.setConnected(true);

    await expectServerRecords(owner, 'invoice', [
      { notes: 'First', number: 'PF-0001' },
      { notes: 'Second', number: 'PF-0002' },
    ]);
  });
});

describe('an invoice with 200 lines', () => {
  const invoice = buildInvoice({
    lines: listNumberedNames('Stump', 200).map((description) => ({
      description,
      qty: 1,
      unitPrice: 40,
    })),
  });

  beforeEach(() => owner.pushMutations({ type: 'saveInvoice', payload: invoice }));

  it('mounts only the lines near the viewport', async () => {
    await renderAsOwner(`/invoices/${invoice.id}`);

    await expectText('Stump 1');
    expect(countRows(/^Stump/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('opens a later line for editing through “Show all”', async () => {
    await renderAsOwner(`/invoice-edit?id=${invoice.id}`);

    await pressText('Show all 200');
    await pressText('Stump 25');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Stump 25');
  });
});

describe('saved invoice', () => {
  const invoice = buildInvoice();
  const invoiceUrl = `/invoices/${invoice.id}`;

  beforeEach(() => owner.pushMutations({ type: 'saveInvoice', payload: invoice }));

  it('stays in GBP when it is edited after the team changes to EUR', async () => {
    await owner.pushMutations({ type: 'saveTeam', payload: { currency: 'EUR' } });
    await renderAsOwner(invoiceUrl);

    await pressButtons('More actions', 'Edit invoice');
    await fillField('Tax rate', '10');
    await expectText('£330.00');
    await pressButton('Save invoice');

    await expectTexts('PF-0001', '£330.00');
  });

  it('links to the business details only while the letterhead is empty', async () => {
    await renderAsOwner(invoiceUrl);

    await pressButton('Add business details');
    await fillField('Phone', '01632 960842');
    await pressButton(/^Save/);

    await expectText('PF-0001');
    expect(screen.queryByText('Add business details')).not.toBeOnTheScreen();
  });

  it('takes the current address of its client on request', async () => {
    const address = '2 Weir Road';
    await owner.pushMutations({ type: 'saveClient', payload: { id: invoice.clientId, address } });
    await renderAsOwner(invoiceUrl);

    await pressButton('Use on this invoice');

    await expectServerRecords(owner, 'invoice', [{ clientAddress: address, jobId: invoice.jobId }]);
  });

  it.each([
    ['Save invoice', /kept under Not saved/],
    ['Preview PDF', /was deleted on another phone/],
  ])(
    'reports its deletion by another phone when "%s" is pressed in the form',
    async (label, expectedText) => {
      const app = await renderAsOwner(`/invoice-edit?id=${invoice.id}`);
      await owner.pushMutations(
        { type: 'deleteInvoice', payload: { id: invoice.id } },
        { type: 'saveClient', payload: { id: invoice.clientId, name: 'New Mill' } },
      );
      await app.resumeApp();
      await expectText('New Mill');

      await pressButton(label);

      await expectText(expectedText);
    },
  );

  it('shares its PDF', async () => {
    const { services } = await renderAsOwner(invoiceUrl);

    await pressButton('Share');

    await waitFor(() => expect(services.fileSharer.sharedFiles[0]?.fileName).toMatch(/PF-0001/));
  });

  it('is deleted after confirmation', async () => {
    await renderAsOwner(invoiceUrl);

    await pressButtons('More actions', 'Delete invoice');
    await expectText('Delete this invoice?');
    await pressButton('Delete invoice');

    await expectServerRecords(owner, 'invoice', []);
  });
});
