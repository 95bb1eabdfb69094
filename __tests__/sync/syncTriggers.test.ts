import { createUpsert } from '../../src/domain/records/entities';
import { calculateRetryDelayMs } from '../../src/sync/backoff';
import { buildClient, buildOwner, buildTeam } from '../helpers/recordBuilders';
import { startDevice } from '../helpers/testDevice';

const owner = buildOwner();
const SESSION = {
  token: 'token',
  userId: owner.userId,
  teamId: owner.teamId,
  email: 'a@b.example',
};
const PULL_RESPONSE = {
  status: 200,
  body: {
    changes: [createUpsert('team', buildTeam()), createUpsert('member', owner)],
    cursor: 1,
    hasMore: false,
    role: 'owner',
    databaseEpoch: 'first',
  },
};

let httpTransport;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  httpTransport = jest.fn(async () => PULL_RESPONSE);
  device = await startDevice({}, SESSION, { httpTransport });
  httpTransport.mockClear();
});
afterEach(() => jest.useRealTimers());

it('syncs every 15 seconds in the foreground', async () => {
  await jest.advanceTimersByTimeAsync(45_000);

  expect(httpTransport).toHaveBeenCalledTimes(3);
});

it('does not poll in the background', async () => {
  device.services.appStateMonitor.setForeground(false);

  await jest.advanceTimersByTimeAsync(45_000);

  expect(httpTransport).not.toHaveBeenCalled();
});

it('syncs on return to the foreground', async () => {
  device.services.appStateMonitor.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(httpTransport).toHaveBeenCalledTimes(1);
});

describe('lastSyncedAt', () => {
  async function restartOffline() {
    httpTransport.mockResolvedValue(null);
    await device.restartApp();
  }

  it('survives a kill after the first sync', async () => {
    const expectedTime = device.getSyncStatus().lastSyncedAt;

    await restartOffline();

    expect(device.getSyncStatus().lastSyncedAt).toBe(expectedTime);
  });

  it('is that of the last poll before the app entered the background', async () => {
    const expectedTime = '2030-01-01T09:00:00.000Z';
    device.services.clock.setCurrentTime(expectedTime);
    await jest.advanceTimersByTimeAsync(15_000);
    device.services.appStateMonitor.setForeground(false);

    await restartOffline();

    expect(device.getSyncStatus().lastSyncedAt).toBe(expectedTime);
  });

  it('is not written by an idle poll', async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    const writeSpy = jest.spyOn(device.services.keyValueStorage, 'writeEntries');

    await jest.advanceTimersByTimeAsync(45_000);

    expect(writeSpy).not.toHaveBeenCalled();
  });
});

it('syncs on reconnect', async () => {
  device.setConnected(false);

  device.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getSyncStatus().problem).toBeNull();
});

it('reports an edit saved while its push is still in flight', async () => {
  httpTransport.mockReturnValue(new Promise(() => undefined));

  await device.enqueueMutations({ type: 'saveClient', payload: buildClient() });

  expect(httpTransport).toHaveBeenCalledWith(expect.objectContaining({ method: 'POST' }));
});

it('retries within two seconds of a 429', async () => {
  const error = { code: 'rate_limited', message: 'too many requests' };
  httpTransport.mockResolvedValueOnce({ status: 429, body: { error } });
  await device.syncNow();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(httpTransport).toHaveBeenCalledTimes(2);
});

it.each([
  [1, 0, 1_000],
  [1, 1, 2_000],
  [3, 1, 8_000],
  [50, 1, 60_000],
])('after %d failures with jitter %d, waits %d ms', (failureCount, jitter, expectedDelayMs) => {
  expect(calculateRetryDelayMs(failureCount, jitter)).toBe(expectedDelayMs);
});
