import { screen } from '@testing-library/react-native';

import { buildClient, buildJob, CLIENT_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressButtons,
} from '../../helpers/userActions';

const CLIENT_URL = `/clients/${CLIENT_ID}`;

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

function seedClient(fields = {}) {
  return owner.pushMutations({ type: 'saveClient', payload: buildClient(fields) });
}

describe('client list', () => {
  it('finds a client without regard to case or accents', async () => {
    await seedClient({ name: 'Café Noël' });
    await renderApp({ server, account: owner, url: '/clients' });

    await fillField('Search clients', 'CAFE noel');

    expect(screen.getByText('Café Noël')).toBeOnTheScreen();
  });

  it('shows a client as soon as it is saved offline', async () => {
    const app = await renderApp({ server, account: owner, url: '/clients' });
    await app.setConnected(false);

    await pressButton('Add client');
    await fillField('Client name', 'Corve Farm');
    await pressButton('Save client');

    expect(await screen.findByRole('button', { name: 'Corve Farm' })).toBeOnTheScreen();
  });
});

describe('client form', () => {
  it('names the missing field', async () => {
    await renderApp({ server, account: owner, url: '/client-edit' });

    await pressButton('Save client');

    expect(screen.getByText('Enter the client’s name')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ server, account: owner, url: '/client-edit' });
    await fillField('Client name', 'Corve Farm');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps its input when the phone cannot store the change', async () => {
    const { services } = await renderApp({ server, account: owner, url: '/client-edit' });
    await fillField('Client name', 'Corve Farm');
    services.keyValueStorage.setWritesFailing(true);

    await pressButton('Save client');

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Corve Farm');
  });
});

describe('client detail', () => {
  it('dials an international number without its trunk zero', async () => {
    await seedClient({ phone: '+44 (0)1584 496 012' });
    const { services } = await renderApp({ server, account: owner, url: CLIENT_URL });

    await pressButton('Call');

    expect(services.linkOpener.openedUrls).toEqual(['tel:+441584496012']);
  });

  it('deletes a client after confirmation', async () => {
    await seedClient();
    await renderApp({ server, account: owner, url: CLIENT_URL });

    await pressButtons('More actions', 'Delete client');
    await screen.findByText('Delete this client?');
    await pressButton('Delete client');

    await expectServerRecords(owner, 'client', []);
  });

  it('explains that a client with a job cannot be deleted', async () => {
    await seedClient();
    await owner.pushMutations({ type: 'saveJob', payload: buildJob() });
    await renderApp({ server, account: owner, url: CLIENT_URL });

    await pressButtons('More actions', 'Delete client');

    expect(screen.getByText('This client can’t be deleted')).toBeOnTheScreen();
  });

  it('offers a member no edit or delete', async () => {
    await seedClient();

    await renderApp({ server, account: await signUpMember(server, owner), url: CLIENT_URL });

    expect(screen.getByText('Mill House')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
  });

  it('shows the deleted state when another phone deletes the client', async () => {
    await seedClient();
    const app = await renderApp({ server, account: owner, url: CLIENT_URL });

    await owner.pushMutations({ type: 'deleteClient', payload: { id: CLIENT_ID } });
    await app.resumeApp();

    await expectText('This client is gone');
  });
});
