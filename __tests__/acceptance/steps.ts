import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { fillField, pressButton } from '../helpers/userActions';

export async function openTab(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function openJob() {
  await openTab('Jobs');
  await pressButton(/^Crown reduction/);
  await screen.findByRole('heading', { name: 'Crown reduction' });
}

export async function expectRowText(rowName, expectedText) {
  const row = await screen.findByRole('button', { name: rowName });
  expect(await within(row).findByText(expectedText)).toBeOnTheScreen();
}

export async function addInvoiceLine(description, qty, unitPrice) {
  await pressButton('Add line');
  await fillField('Description', description);
  await fillField('Quantity', qty);
  await fillField('Unit price', unitPrice);
  await pressButton('Save line');
}
