import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAppointment, buildClient, buildJob, JOB_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { createTestServer } from '../../helpers/testServer';
import { expectServerRecords, pressButton, pressControl } from '../../helpers/userActions';

let server;
let owner;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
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
    await pressButton(/^Export/);
    await pressButton(name);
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

    await chooseExport(/Job summary PDF/);
    await waitForSharedFileCount(services, 1);
    await chooseExport(/Job summary PDF/);
    await waitForSharedFileCount(services, 2);

    const expectedFile = { fileName: 'Job summary - Oak ash b.pdf', mimeType: 'application/pdf' };
    expect(services.fileSharer.sharedFiles).toMatchObject([expectedFile, expectedFile]);
  });

  it('offers a member no quote', async () => {
    await openJob(await signUpMember(server, owner));

    await pressButton(/^Export/);

    expect(await screen.findByText('Job summary PDF')).toBeOnTheScreen();
    expect(screen.queryByText('Quote PDF')).toBeNull();
  });

  it('explains a failure and retries on request', async () => {
    const services = await openJob();
    jest.spyOn(services.fileStorage, 'writeExportFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await chooseExport(/Job CSV/);
    expect(await screen.findByText('Couldn’t export the file')).toBeOnTheScreen();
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

    await chooseExport(/Quote PDF/);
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

    expect(await screen.findByText('Sharing needs a connection')).toBeOnTheScreen();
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

  it('saves on confirmation, and has nothing to add from the same file again', async () => {
    const text = 'Name,Category\nHMS,Karabiner\nHMS,Karabiner';
    const app = await chooseFile(text);
    await expectServerRecords(owner, 'gearItem', []);

    await pressButton('Add 2 items');
    await expectServerRecords(owner, 'gearItem', [{ name: 'HMS' }, { name: 'HMS' }]);
    await app.closeApp();
    await chooseFile(text);

    expect(await screen.findByText('Nothing to add from this file')).toBeOnTheScreen();
  });

  it('asks whether the day or the month comes first', async () => {
    await chooseFile('Name,Bought\nRope,01/02/2024');

    await pressControl('radio', 'Month first');
    await pressButton('Add 1 item');

    await expectServerRecords(owner, 'gearItem', [{ purchaseDate: '2024-01-02' }]);
  });

  it('imports a column that the owner matches by hand', async () => {
    await chooseFile('Name,Stamp\nRope,R-0412');

    await pressButton(/1 column matched/);
    await pressButton(/^Stamp/);
    await pressButton('Serial');
    await pressButton('Done');
    await pressButton('Add 1 item');

    await expectServerRecords(owner, 'gearItem', [{ serial: 'R-0412' }]);
  });

  it('names the row and column of a problem', async () => {
    await chooseFile('Name,Bought\nRope,2024-02-01\nHarness,spring');

    await pressControl('radio', 'Problems (1)');

    expect(await screen.findByText('Row 3 · Bought')).toBeOnTheScreen();
  });

  it('says how to save a workbook as CSV', async () => {
    await chooseFile(Uint8Array.of(0x50, 0x4b, 3, 4, 0x14, 0, 0xff));

    expect(await screen.findByText(/choose Save As or Export/)).toBeOnTheScreen();
  });

  it('redirects a member', async () => {
    await renderApp({ server, account: await signUpMember(server, owner), url: '/gear-import' });

    expect(await screen.findByText('Toolkit')).toBeOnTheScreen();
    expect(screen.queryByText('Choose a CSV file')).toBeNull();
  });
});
