import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAppointment, buildClient, buildJob, JOB_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

describe('exports', () => {
  beforeEach(() =>
    owner.pushMutations(
      { type: 'saveClient', payload: buildClient() },
      { type: 'saveJob', payload: buildJob({ title: 'Oak / ash <b>', quotedAmount: 860 }) },
      { type: 'saveAppointment', payload: buildAppointment() },
    ),
  );

  async function openJob(account = owner) {
    const { services } = await renderApp({ server, account, url: `/jobs/${JOB_ID}` });
    return services;
  }

  async function chooseExport(name) {
    await pressButtons(/^Export/, name);
  }

  function waitForSharedFileCount({ fileSharer }, expectedCount) {
    return waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(expectedCount));
  }

  async function saveInvoiceOffline() {
    const app = await renderApp({ server, account: owner, url: `/invoice-edit?jobId=${JOB_ID}` });
    await app.setConnected(false);
    await pressButton('Save invoice');
    await screen.findByText('Number pending');
    return app.services;
  }

  it('shares the same PDF twice under a valid file name', async () => {
    const services = await openJob();

    await chooseExport(/Job summary \(PDF\)/);
    await waitForSharedFileCount(services, 1);
    await chooseExport(/Job summary \(PDF\)/);
    await waitForSharedFileCount(services, 2);

    const expectedFile = { fileName: 'Job summary - Oak ash b.pdf', mimeType: 'application/pdf' };
    expect(services.fileSharer.sharedFiles).toMatchObject([expectedFile, expectedFile]);
  });

  it('offers a member no quote', async () => {
    await openJob(await signUpMember(server, owner));

    await pressButton(/^Export/);

    await expectText('Job summary (PDF)');
    expect(screen.queryByText('Quote (PDF)')).toBeNull();
  });

  it('explains a failure and retries on request', async () => {
    const services = await openJob();
    jest.spyOn(services.fileStorage, 'writeExportFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await chooseExport(/Job \(CSV\)/);
    await expectText('Couldn’t export the file');
    await pressButton('Try again');

    await waitForSharedFileCount(services, 1);
  });

  it('does not share a slow export that was cancelled', async () => {
    const services = await openJob();
    let resolvePrint;
    const pendingPrint = new Promise((resolve) => (resolvePrint = resolve));
    const { createPdfFile } = services.pdfPrinter;
    services.pdfPrinter.createPdfFile = (request) =>
      pendingPrint.then(() => createPdfFile(request));

    await chooseExport(/Quote \(PDF\)/);
    await pressButton('Cancel');
    resolvePrint();
    await chooseExport(/^Calendar/);

    await waitForSharedFileCount(services, 1);
    expect(services.fileSharer.sharedFiles).toMatchObject([{ mimeType: 'text/calendar' }]);
  });

  it('previews an unsynced invoice once after a double tap', async () => {
    const { pdfPrinter } = await saveInvoiceOffline();
    const previewButton = await screen.findByRole('button', { name: 'Preview PDF' });

    fireEvent.press(previewButton);
    fireEvent.press(previewButton);

    await waitFor(() => expect(pdfPrinter.previewedFiles).toHaveLength(1));
    expect(pdfPrinter.pdfRequests).toMatchObject([
      { html: expect.stringContaining('Number pending') },
    ]);
  });

  it('explains that sharing an unsynced invoice needs a connection', async () => {
    const { fileSharer } = await saveInvoiceOffline();

    fireEvent.press(await screen.findByRole('button', { name: /^Share/ }));

    await expectText('Sharing needs a connection');
    expect(fileSharer.sharedFiles).toEqual([]);
  });
});

describe('gear import', () => {
  async function chooseFile(content) {
    const app = await renderApp({ server, account: owner, url: '/gear-import' });
    app.services.documentPicker.setNextFile('gear.csv', content);
    await pressButton('Choose a CSV file');
    return app;
  }

  it('saves the rows only on confirmation', async () => {
    await chooseFile('Name,Category\nHMS,Karabiner\nHMS,Karabiner');
    await expectServerRecords(owner, 'gearItem', []);

    await pressButton('Add 2 items');

    await expectServerRecords(owner, 'gearItem', [{ name: 'HMS' }, { name: 'HMS' }]);
  });

  it('has nothing to add from a file that was imported before', async () => {
    const text = 'Name,Category\nHMS,Karabiner';
    const app = await chooseFile(text);
    await pressButton('Add 1 item');
    await expectServerRecords(owner, 'gearItem', [{ name: 'HMS' }]);
    await app.closeApp();

    await chooseFile(text);

    await expectText('Nothing to add from this file');
  });

  it('asks whether the day or the month comes first', async () => {
    await chooseFile('Name,Bought\nRope,01/02/2024');

    await pressControl('radio', 'Month first');
    await pressButton('Add 1 item');

    await expectServerRecords(owner, 'gearItem', [{ purchaseDate: '2024-01-02' }]);
  });

  it('imports a column that the owner matches by hand', async () => {
    await chooseFile('Name,Stamp\nRope,R-0412');

    await pressButtons(/1 column matched/, /^Stamp/, 'Serial', 'Done', 'Add 1 item');

    await expectServerRecords(owner, 'gearItem', [{ serial: 'R-0412' }]);
  });

  it('names the row and column of a problem', async () => {
    await chooseFile('Name,Bought\nRope,2024-02-01\nHarness,spring');

    await pressControl('radio', 'Problems 1');

    await expectText('Row 3 · Bought');
  });

  it('says how to save a workbook as CSV', async () => {
    await chooseFile(Uint8Array.of(0x50, 0x4b, 3, 4, 0x14, 0, 0xff));

    await expectText(/choose Save As or Export/);
  });

  it('redirects a member', async () => {
    await renderApp({ server, account: await signUpMember(server, owner), url: '/gear-import' });

    await expectText('Toolkit');
    expect(screen.queryByText('Choose a CSV file')).toBeNull();
  });
});
