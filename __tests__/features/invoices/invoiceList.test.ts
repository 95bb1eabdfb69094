import {
  groupInvoicesByMonth,
  searchInvoices,
  sortInvoices,
} from '../../../src/features/invoices/invoiceList';
import { buildInvoice } from '../../helpers/recordBuilders';

const listNumbers = (invoices) => invoices.map((invoice) => invoice.number);

it('sorts by issue date, then by number, with a pending number as the newest', () => {
  const invoices = [
    buildInvoice({ number: 'PF-9999', issueDate: '2027-01-12' }),
    buildInvoice({ number: null, issueDate: '2027-01-12' }),
    buildInvoice({ number: 'PF-10000', issueDate: '2027-01-12' }),
    buildInvoice({ number: 'PF-0001', issueDate: '2027-01-13' }),
  ];

  expect(listNumbers(sortInvoices(invoices))).toEqual(['PF-0001', null, 'PF-10000', 'PF-9999']);
});

it.each(['cafe', 'pf-0012', '12'])('finds an invoice by the query %j', (query) => {
  const invoices = [buildInvoice(), buildInvoice({ number: 'PF-0012', clientName: 'Café Noël' })];

  expect(listNumbers(searchInvoices(invoices, query))).toEqual(['PF-0012']);
});

it('groups by month and year of issue', () => {
  const issueDates = ['2027-01-31', '2027-01-01', '2026-01-15'];

  const groups = groupInvoicesByMonth(issueDates.map((issueDate) => buildInvoice({ issueDate })));

  expect([...groups.keys()]).toEqual(['2027-01-01', '2026-01-01']);
});
