import { createDraftEditStore } from '../../../src/features/assessments/draftEditStore';

let saveEdit;
let getState;

beforeEach(() => {
  jest.useFakeTimers();
  saveEdit = jest.fn().mockResolvedValue(true);
  ({ getState } = createDraftEditStore(saveEdit));
});
afterEach(() => jest.useRealTimers());

it('saves once when typing pauses', async () => {
  getState().stageEdits({ hospital: 'Here' });
  await jest.advanceTimersByTimeAsync(900);
  getState().stageEdits({ hospital: 'Hereford' });

  await jest.advanceTimersByTimeAsync(1_000);

  expect(saveEdit.mock.calls).toEqual([[{ hospital: 'Hereford' }]]);
});

it('keeps a trailing space visible after an autosave', async () => {
  getState().stageEdits({ hospital: 'Hereford ' });

  await jest.runAllTimersAsync();

  expect(getState().visibleEdits).toEqual({ hospital: 'Hereford ' });
});

it('saves each field separately', async () => {
  await getState().commitEdits({ hospital: 'Hereford', weather: 'Dry' });

  expect(saveEdit.mock.calls).toEqual([[{ hospital: 'Hereford' }], [{ weather: 'Dry' }]]);
});

it('keeps only the field that failed to save visible after a commit', async () => {
  saveEdit.mockResolvedValueOnce(false);

  await getState().commitEdits({ hospital: 'Hereford', weather: 'Dry' });

  expect(getState().visibleEdits).toEqual({ hospital: 'Hereford' });
});

it('retries a failed save at the next flush', async () => {
  saveEdit.mockResolvedValueOnce(false);
  getState().stageEdits({ hospital: 'Hereford' });

  const results = [await getState().flushEdits(), await getState().flushEdits()];

  expect(results).toEqual([false, true]);
  expect(saveEdit).toHaveBeenCalledTimes(2);
});

it('saves text that is typed during a save', async () => {
  saveEdit.mockImplementationOnce(async () => {
    getState().stageEdits({ hospital: 'Hereford County' });
    return true;
  });

  await getState().commitEdits({ hospital: 'Hereford' });
  await jest.runAllTimersAsync();

  expect(saveEdit).toHaveBeenLastCalledWith({ hospital: 'Hereford County' });
});
