import { createSingleFlight } from '../../src/core/singleFlight';

it('shares one further run among the calls made during a run', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = createSingleFlight(task);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failed run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('injected failure'));
  const requestRun = createSingleFlight(task);
  await expect(requestRun()).rejects.toThrow('injected failure');

  await requestRun();

  expect(task).toHaveBeenCalledTimes(2);
});
