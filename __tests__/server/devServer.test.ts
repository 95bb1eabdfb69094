import { startDevServer } from '../../dev/server/startDevServer';
import { signUpOwner } from '../helpers/testAccounts';
import { buildJobMutations } from './mutationBuilders';

describe('the development server', () => {
  let server;
  let owner;
  const setFaults = (faults) => owner.sendRequest('PUT', '/dev/faults', faults);

  beforeEach(async () => {
    server = await startDevServer({ host: '127.0.0.1', port: 0 });
    owner = await signUpOwner(server);
  });
  afterEach(() => server.close());

  it('lets the browser preview read an error response', async () => {
    const response = await fetch(`${server.url}/sync`, {
      headers: { Origin: 'http://localhost:8082' },
    });

    expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([
      401,
      '*',
    ]);
  });

  it('answers a preflight request for an authenticated route', async () => {
    const response = await fetch(`${server.url}/account`, {
      method: 'OPTIONS',
      headers: { Origin: 'http://localhost:8082', 'Access-Control-Request-Method': 'DELETE' },
    });

    expect(response.status).toBe(204);
    expect(response.headers.get('access-control-allow-methods')).toContain('DELETE');
  });

  it('delays requests', async () => {
    await setFaults({ delayMs: 500 });

    expect(await owner.sendRequest('GET', '/sync', undefined, { timeoutMs: 100 })).toBeNull();
  });

  it.each([
    [{ failureStatus: 503 }, 503],
    [{ isPushRejected: true }, 409],
  ])('answers a push under %j with %d and stores nothing', async (faults, expectedStatus) => {
    await setFaults(faults);

    const response = await owner.tryPushMutations(...buildJobMutations());
    await setFaults({});

    expect(response.status).toBe(expectedStatus);
    expect((await owner.pullRecords()).client.size).toBe(0);
  });
});
