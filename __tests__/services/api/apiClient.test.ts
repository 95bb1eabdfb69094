import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from '../../../src/services/api/apiClient';
import { createHttpTransport } from '../../../src/services/api/httpTransport';

const CREDENTIALS = { token: 'token', teamId: null };

function pullWithResponse(response) {
  return createApiClient(async () => response).pullChanges(CREDENTIALS, 0);
}

it.each([
  ['no response', null],
  ['a captive portal’s page', { status: 200, body: '<html>Join our Wi-Fi</html>' }],
  ['a captive portal’s 401', { status: 401, body: '<html>Sign in to Wi-Fi</html>' }],
  ['a server error', { status: 500, body: { error: { code: 'internal_error', message: '' } } }],
])('treats %s as unreachable', async (_description, response) => {
  expect(await pullWithResponse(response)).toEqual({ kind: 'unreachable' });
});

it('returns the error code of a refusal', async () => {
  const error = { code: 'unauthenticated', message: 'token is unknown' };

  const result = await pullWithResponse({ status: 401, body: { error } });

  expect(result).toEqual({ kind: 'rejected', ...error });
});

it('aborts a response that has not ended by the timeout', async () => {
  const stalledServer = createServer((_request, response) => response.write('{'));
  await once(stalledServer.listen(0, '127.0.0.1'), 'listening');
  const sendRequest = createHttpTransport(`http://127.0.0.1:${stalledServer.address().port}`);

  const response = await sendRequest({ method: 'GET', path: '/sync', timeoutMs: 50 });
  stalledServer.close();

  expect(response).toBeNull();
});
