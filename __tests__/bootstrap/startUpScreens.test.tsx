import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FORMAT_VERSION_KEY } from '../../src/db/storageKeys';
import { createHttpTransport } from '../../src/services/api/httpTransport';
import { renderApp } from '../helpers/renderApp';
import { signUpOwner } from '../helpers/testAccounts';
import { setUpTestServer } from '../helpers/testServer';
import { expectUnsentChangeOnServer, renderWithUnsentChange } from '../helpers/unsentChange';
import { expectHomeScreen, expectText, pressButton } from '../helpers/userActions';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

describe('start-up', () => {
  async function closeWithUnsentChange() {
    const { services, closeApp } = await renderWithUnsentChange(server, owner);
    await closeApp();
    return services;
  }

  function corruptBucket({ keyValueStorage: { storedValues } }) {
    storedValues.set(
      [...storedValues.keys()].find((key) => key.includes('/records/')),
      '[{"id":',
    );
  }

  it('keeps unsent work while storage cannot be read', async () => {
    const services = await closeWithUnsentChange();
    services.keyValueStorage.setReadsFailing(true);
    const app = await renderApp({ server, services });
    await expectText('Can’t open your work');

    services.keyValueStorage.setReadsFailing(false);
    await app.setConnected(true);
    await pressButton('Try again');

    await expectUnsentChangeOnServer(owner);
  });

  it('downloads again and keeps the queue when a bucket is unreadable', async () => {
    const services = await closeWithUnsentChange();
    corruptBucket(services);
    const app = await renderApp({ server, services });
    await expectText('Your unsent changes are safe');

    await app.setConnected(true);

    await expectHomeScreen();
    await expectUnsentChangeOnServer(owner);
  });

  it('warns before signing out with unsent work while the download waits for signal', async () => {
    const services = await closeWithUnsentChange();
    corruptBucket(services);
    await renderApp({ server, services });

    await pressButton('Sign out');

    await expectText('Sign out with 1 unsent change?');
  });

  it('finishes a download that full storage stopped, with the unsent work sent', async () => {
    const services = await closeWithUnsentChange();
    corruptBucket(services);
    services.keyValueStorage.setWritesFailing(true);
    services.networkMonitor.setConnected(true);
    const app = await renderApp({ server, services });
    await expectText('Not enough space');

    services.keyValueStorage.setWritesFailing(false);
    await app.resumeApp();

    await expectHomeScreen();
    await expectUnsentChangeOnServer(owner);
  });

  it('asks for an update and changes nothing when the format version is newer', async () => {
    const services = await closeWithUnsentChange();
    const { storedValues } = services.keyValueStorage;
    const expectedValues = new Map(storedValues.set(FORMAT_VERSION_KEY, '999'));

    await renderApp({ server, services });

    await expectText('Update Throwline');
    expect(storedValues).toEqual(expectedValues);
  });

  it('counts the records of a first download that takes several pages', async () => {
    const sendRequest = createHttpTransport(server.url);
    async function sendFirstPageOnly(request) {
      if (request.path !== '/sync?since=0') return new Promise(() => {});
      const { status, body } = await sendRequest(request);
      return { status, body: { ...body, hasMore: true } };
    }
    const services = createFakeServices({ httpTransport: sendFirstPageOnly });
    services.networkMonitor.setConnected(false);
    const app = await renderApp({ server, account: owner, services });
    await expectText('Waiting for signal');

    await app.setConnected(true);

    await expectText('2 records so far');
  });
});
