import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ARTICLES } from '../../../src/features/safety/articleCatalog';
import { renderApp } from '../../helpers/renderApp';
import { signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import { expectText, fillField, pressButton, pressControl } from '../../helpers/userActions';

const server = setUpTestServer();
let account;

beforeAll(async () => {
  account = await signUpOwner(server);
});
afterEach(() => jest.restoreAllMocks());

describe('Safety tab', () => {
  it('says once that guidance does not replace training', async () => {
    await renderApp({ server, account, url: '/safety' });

    expect(await screen.findAllByText(/does not replace training/)).toHaveLength(1);
  });

  it('opens an article while offline', async () => {
    const app = await renderApp({ server, account, url: '/safety' });
    await app.setConnected(false);

    await pressButton(/Severe bleeding/);

    await expectText('Once a tourniquet is on, leave it on.');
  });

  it('filters by category', async () => {
    await renderApp({ server, account, url: '/safety' });

    await pressControl('radio', 'PPE');

    expect(screen.getByText('What to wear')).toBeOnTheScreen();
    expect(screen.queryByText('Severe bleeding')).not.toBeOnTheScreen();
  });

  it('extends a search without results to all categories', async () => {
    await renderApp({ server, account, url: '/safety' });
    await pressControl('radio', 'Rigging');
    await fillField('Search guidance', 'bleeding');

    await pressButton('Search all guidance');

    await expectText('Severe bleeding');
    expect(screen.queryByText('Aerial rescue')).not.toBeOnTheScreen();
  });
});

describe('article screen', () => {
  it('renders every article without a console warning', async () => {
    const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
    await renderApp({ server, account, url: '/safety/weather' });

    for (const { id, title } of ARTICLES) {
      await act(async () => router.setParams({ id }));
      expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    }

    expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('numbers the steps from 1', async () => {
    await renderApp({ server, account, url: '/safety/power-lines' });

    const stepNumbers = await screen.findAllByText(/^\d$/);

    expect(stepNumbers.map((element) => element.props.children)).toEqual([1, 2, 3, 4]);
  });

  it('opens a source in the browser', async () => {
    const { services } = await renderApp({ server, account, url: '/safety/severe-bleeding' });

    await pressButton(/First Aid for Life/);

    expect(services.linkOpener.openedUrls).toEqual(['https://firstaidforlife.org.uk/tourniquets/']);
  });

  it('dials the regional emergency number from an emergency article', async () => {
    const { services } = await renderApp({ server, account, url: '/safety/adult-cpr' });

    await pressButton('Call 999');

    expect(services.linkOpener.openedUrls).toEqual(['tel:999']);
  });

  it('redirects an unknown id to the list', async () => {
    await renderApp({ server, account, url: '/safety/unknown' });

    expect(await screen.findByLabelText('Search guidance')).toBeOnTheScreen();
  });
});
