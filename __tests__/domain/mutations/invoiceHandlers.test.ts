import { randomUUID } from 'node:crypto';

import { MAX_PRICE, MAX_QUANTITY } from '../../../src/domain/limits';
import { buildInvoice, CLIENT_ID, JOB_ID } from '../../helpers/recordBuilders';
import { createTeamState } from './teamState';

describe('saveInvoice', () => {
  const invoice = buildInvoice();
  let state;

  function saveInvoice(fields = {}) {
    return state.applyMutation('saveInvoice', { ...invoice, ...fields })[0].record;
  }

  beforeEach(() => {
    state = createTeamState();
  });

  it('takes neither the number nor the totals from the payload', () => {
    expect(saveInvoice({ number: 'PF-0099', total: 1 })).toMatchObject({
      number: null,
      subtotal: 300,
      tax: 60,
      total: 360,
    });
  });

  it('defaults to the tax rate of the team', () => {
    state.applyMutation('saveTeam', { taxRatePct: 5 });

    expect(saveInvoice({ taxRatePct: undefined }).tax).toBe(15);
  });

  it('keeps its currency after the team changes currency', () => {
    saveInvoice();
    state.applyMutation('saveTeam', { currency: 'EUR' });

    expect(saveInvoice().currency).toBe('GBP');
  });

  it('keeps the copied client details after the client is edited', () => {
    saveInvoice();
    state.applyMutation('saveClient', { id: CLIENT_ID, name: 'New Mill', address: '2 Weir Road' });

    expect(saveInvoice()).toMatchObject({ clientName: 'Mill House', clientAddress: null });
  });

  it('copies the current client details when isClientRefreshRequested is true', () => {
    saveInvoice();
    state.applyMutation('saveClient', { id: CLIENT_ID, name: 'New Mill', address: '2 Weir Road' });

    expect(saveInvoice({ isClientRefreshRequested: true })).toMatchObject({
      clientName: 'New Mill',
      clientAddress: '2 Weir Road',
    });
  });

  it('copies the details of a different client', () => {
    saveInvoice();
    const [client] = state.applyMutation('saveClient', { id: randomUUID(), name: 'The Grange' });

    expect(saveInvoice({ clientId: client.id }).clientName).toBe('The Grange');
  });

  it('keeps an invoice that arrives for a deleted job', () => {
    state.applyMutation('deleteJob', { id: JOB_ID });

    expect(saveInvoice().jobId).toBeNull();
  });

  it('rejects a total above the limit', () => {
    const lines = [{ description: 'Fell', qty: MAX_QUANTITY, unitPrice: MAX_PRICE }];

    expect(state.getErrorCode('saveInvoice', { ...invoice, lines })).toBe('invalid_request');
  });
});
