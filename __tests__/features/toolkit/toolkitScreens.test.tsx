import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { LIGHT_PALETTE } from '../../../src/core/theme/palette';
import { TEXT_STYLES } from '../../../src/core/theme/textStyles';
import { signUpTeamWithJob } from '../../helpers/jobTeam';
import { buildInvoice, JOB_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { createTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const JOB_INVOICE_URL = `/invoice-edit?jobId=${JOB_ID}`;

let server;
let owner;
let member;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
});

function renderAsOwner(url, services = undefined) {
  return renderApp({ server, account: owner, url, services });
}

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

async function expectTexts(...texts) {
  for (const text of texts) await expectText(text);
}

describe('toolkit', () => {
  it('offers a member the calculators and no invoices', async () => {
    await renderApp({ server, account: member, url: '/toolkit' });

    await expectTexts('Diameter calculator', 'Log weight estimator');
    expect(screen.queryByText('Invoices')).not.toBeOnTheScreen();
  });
});

describe('diameter calculator', () => {
  it('shows the diameter, the radius and the height note while typing', async () => {
    await renderAsOwner('/diameter');

    await fillFields({ Circumference: '314.2', 'Height of measurement': '1.5 m' });

    await expectTexts('100.0 cm', 'Radius 50.0 cm · Measured at 1.5 m');
  });

  it('answers in inches when inches are chosen', async () => {
    await renderAsOwner('/diameter');

    await pressControl('radio', 'Inches');
    await fillField('Circumference', '100');

    await expectTexts('31.8 in');
  });

  it('shrinks the result when the keyboard leaves 352 dp', async () => {
    const keyboardState = { isVisible: true, height: Dimensions.get('window').height - 352 };
    await renderAsOwner('/diameter');
    await fillField('Circumference', '100');
    expect(screen.getByText('31.8 cm')).toHaveStyle(TEXT_STYLES.display);

    await useKeyboardState.withImplementation(
      (selector) => selector(keyboardState),
      () => fillField('Circumference', '314.2'),
    );

    expect(screen.getByText('100.0 cm')).toHaveStyle(TEXT_STYLES.largeTitle);
  });
});

describe('log weight estimator', () => {
  async function selectEnglishOak() {
    await pressButton(/^Species:/);
    await fillField('Search species', 'quercus robur');
    await pressButton(/^English oak/);
  }

  it('uses the density of the chosen species', async () => {
    await renderAsOwner('/log-weight');

    await selectEnglishOak();
    await fillFields({ Length: '2', 'Small end': '40', 'Large end': '50' });

    await expectTexts('374 kg', 'Volume 0.322 m³', 'Estimate', 'Weight at rest');
  });

  it('replaces a species with a custom density', async () => {
    await renderAsOwner('/log-weight');
    await selectEnglishOak();

    await pressButtons(/^Species:/, 'Custom density');
    await fillFields({ Density: '1,000', Length: '2,9', 'Small end': '40', 'Large end': '50' });

    await expectTexts('467 kg', 'Volume 0.467 m³');
  });

  it('lists a recent species first after a restart', async () => {
    const app = await renderAsOwner('/log-weight');
    await selectEnglishOak();
    await app.closeApp();

    await renderAsOwner('/log-weight', app.services);
    await pressButton(/^Species:/);

    expect(screen.getAllByText(/ · .* kg\/m³$/)[0]).toHaveTextContent(/^Quercus robur/);
  });

  it('takes feet and inches and adds pounds with the imperial setting', async () => {
    const services = createFakeServices({ apiUrl: server.url });
    services.locale = { ...services.locale, isMetric: false };
    await renderAsOwner('/log-weight', services);

    await fillFields({ Density: '1000', 'Length, feet': '6', 'Length, inches': '6' });
    await fillFields({ 'Small end': '16', 'Large end': '20' });

    await expectTexts('329 kg', '726 lb');
  });

  it('marks a low value as an error only once the field loses focus', async () => {
    const errorStyle = { color: LIGHT_PALETTE.tones.danger.text };
    await renderAsOwner('/log-weight');
    await fireEventAsync(screen.getByLabelText('Density'), 'focus');
    await fillField('Density', '10');
    expect(screen.getByText(/^Enter 200/)).not.toHaveStyle(errorStyle);

    await fireEventAsync(screen.getByLabelText('Density'), 'blur');

    expect(screen.getByText(/^Enter 200/)).toHaveStyle(errorStyle);
  });
});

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

    await expectTexts('Add at least one line');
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
    await expectTexts(/The job was deleted/);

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
      await expectTexts('Number pending');
      await pressButton('Back');
    }

    await app.setConnected(true);

    await expectServerRecords(owner, 'invoice', [
      { notes: 'First', number: 'PF-0001' },
      { notes: 'Second', number: 'PF-0002' },
    ]);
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
    await expectTexts('£330.00');
    await pressButton('Save invoice');

    await expectTexts('PF-0001', '£330.00');
  });

  it('links to the business details only while the letterhead is empty', async () => {
    await renderAsOwner(invoiceUrl);

    await pressButton('Add business details');
    await fillField('Phone', '01632 960842');
    await pressButton(/^Save/);

    await expectTexts('PF-0001');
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
      await expectTexts('New Mill');

      await pressButton(label);

      await expectTexts(expectedText);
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
    await expectTexts('Delete this invoice?');
    await pressButton('Delete invoice');

    await expectServerRecords(owner, 'invoice', []);
  });
});
