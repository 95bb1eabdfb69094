import * as v from 'valibot';

import { BRITISH_LOCALE } from '../../../dev/fakes/britishLocale';
import { MAX_PRICE, MAX_QUANTITY } from '../../../src/domain/limits';
import {
  createInvoiceFormSchema,
  createInvoiceInput,
} from '../../../src/features/invoices/invoiceForm';
import { createLineFormSchema } from '../../../src/features/invoices/lineFormSchema';
import { buildInvoice, buildJob, buildTeam } from '../../helpers/recordBuilders';
import { runInTimeZone } from '../../helpers/runInTimeZone';

const locale = BRITISH_LOCALE;
const team = buildTeam();
const CURRENT_TIME = new Date('2027-10-01T07:30:00+10:00');

function createInput(context) {
  return createInvoiceInput({ team, locale, ...context }, CURRENT_TIME);
}

function createInputInTimeZone(timeZone, invoice = undefined) {
  const modulePath = 'src/features/invoices/invoiceForm.ts';
  const context = { invoice, team, locale };
  return runInTimeZone(timeZone, modulePath, 'createInvoiceInput', context, CURRENT_TIME);
}

function listErrors(schema, input) {
  return v.safeParse(schema, input).issues.map((issue) => [v.getDotPath(issue), issue.message]);
}

describe('initial input', () => {
  it('takes the client and a first line from the job', () => {
    const job = buildJob({ title: 'Fell ash', quotedAmount: 860 });

    expect(createInput({ job })).toMatchObject({
      jobId: job.id,
      clientId: job.clientId,
      lines: [{ description: 'Fell ash', qty: 1, unitPrice: 860 }],
    });
  });

  it('has no line for a job without a quote', () => {
    expect(createInput({ job: buildJob({ quotedAmount: null }) }).lines).toEqual([]);
  });

  it('writes the tax rate with the decimal separator of the phone', () => {
    const input = createInput({
      team: buildTeam({ taxRatePct: 8.875 }),
      locale: { ...locale, decimalSeparator: ',' },
    });

    expect(input.taxRatePct).toBe('8,875');
  });

  it('dates a new invoice 1 October at 07:30 that day in Sydney', () => {
    expect(createInputInTimeZone('Australia/Sydney').issueDate).toBe('2027-10-01');
  });

  it.each(['Europe/London', 'America/Los_Angeles'])(
    'keeps the issue date through three saves in %s',
    (timeZone) => {
      let invoice = buildInvoice({ issueDate: '2027-07-01' });

      for (let saveCount = 0; saveCount < 3; saveCount += 1) {
        const input = createInputInTimeZone(timeZone, invoice);
        invoice = buildInvoice(v.parse(createInvoiceFormSchema(locale), input));
      }

      expect(invoice.issueDate).toBe('2027-07-01');
    },
  );
});

describe('invoice form schema', () => {
  const largestLine = { description: 'Fell', qty: MAX_QUANTITY, unitPrice: MAX_PRICE };

  it.each([
    ['clientId', null, 'Choose who the invoice is for'],
    ['lines', [], 'Add at least one line'],
    ['lines', [largestLine], 'The total is too large'],
    ['taxRatePct', '', '0 to 100'],
    ['taxRatePct', '101', '0 to 100'],
    ['taxRatePct', '8.8751', '3 decimals'],
  ])('rejects %s of %j', (name, value, expectedMessage) => {
    const input = { ...createInput({ invoice: buildInvoice() }), [name]: value };

    const errors = listErrors(createInvoiceFormSchema(locale), input);

    expect(errors).toEqual([[name, expect.stringContaining(expectedMessage)]]);
  });

  it('accepts a tax rate with a percent sign', () => {
    const input = { ...createInput({ invoice: buildInvoice() }), taxRatePct: '17.5%' };

    expect(v.parse(createInvoiceFormSchema(locale), input).taxRatePct).toBe(17.5);
  });
});

describe('line form schema', () => {
  const schema = createLineFormSchema(locale);
  const validInput = { description: 'Reduce crown', qty: '1', unitPrice: '150' };

  it.each([
    ['85,50', 85.5],
    ['1,000', 1_000],
    ['£1,250.50', 1_250.5],
    ['0', 0],
  ])('reads the price %j as %d', (unitPrice, expectedPrice) => {
    expect(v.parse(schema, { ...validInput, unitPrice }).unitPrice).toBe(expectedPrice);
  });

  it.each([
    ['description', ' ', 'Say what this line is for'],
    ['qty', '0', 'Enter more than 0 and at most 100,000, with up to 3 decimals'],
    ['unitPrice', '', 'Enter 0 to 100,000,000, with up to 4 decimals'],
    ['unitPrice', '-5', 'Enter 0 to 100,000,000, with up to 4 decimals'],
  ])('rejects %s of %j', (name, text, expectedMessage) => {
    expect(listErrors(schema, { ...validInput, [name]: text })).toEqual([[name, expectedMessage]]);
  });
});
