import { renderApp } from './renderApp';
import { expectServerRecords, fillField, pressButton } from './userActions';

export const UNSENT_DISPLAY_NAME = 'Robin Ash';

/** Opens Settings offline, with a queued change of `displayName` to `UNSENT_DISPLAY_NAME`. */
export async function renderWithUnsentChange(server, account) {
  const app = await renderApp({ server, account, url: '/settings' });
  await app.setConnected(false);
  await pressButton(/^Your name/);
  await fillField('Your name', UNSENT_DISPLAY_NAME);
  await pressButton('Save name');
  return app;
}

export function expectUnsentChangeOnServer(soloOwner) {
  return expectServerRecords(soloOwner, 'member', [{ displayName: UNSENT_DISPLAY_NAME }]);
}
