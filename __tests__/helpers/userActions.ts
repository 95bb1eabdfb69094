import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { waitForDeferredRenders } from './waitForDeferredRenders';

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

/** Faster than a query by role on a screen with many controls. */
export async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

/** `pressControl` would await the handler, which only resolves once its dialog is answered. */
export async function openConfirmation(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

/** `date` is YYYY-MM-DD, and `time` is HH:mm for a date and time field. */
export async function pickDate(label, date, time = undefined) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('Date', date);
  if (time !== undefined) await fillField('Time', time);
  await pressButton('Done');
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
  await waitForDeferredRenders();
}

export async function expectTexts(...texts) {
  for (const text of texts) await expectText(text);
}

export async function expectHomeScreen() {
  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
}

/** Waits until the server's records of `entity`, as `account` sees them, match `expectedRecords`. */
export function expectServerRecords(account, entity, expectedRecords) {
  return waitFor(async () => {
    const records = await account.pullRecords();
    expect([...records[entity].values()]).toMatchObject(expectedRecords);
  });
}
