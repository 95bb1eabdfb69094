import { triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const getInvoicePath: Scenario['path'] = (team) => `/invoices/${team.invoiceIds.sycamoreCrownLift}`;
const getNewInvoicePath: Scenario['path'] = (team) =>
  `/invoice-edit?jobId=${team.jobIds.fellPoplars}`;

export const scenarios: Scenario[] = [
  { name: 'invoices-list', account: 'owner', path: '/invoices' },
  { name: 'invoices-list-empty', account: 'emptyTeam', path: '/invoices' },
  {
    name: 'invoices-list-no-results',
    account: 'owner',
    path: '/invoices',
    prepare: (page) => page.getByLabel('Search client or number').fill('PF-0099'),
  },
  { name: 'invoices-detail', account: 'owner', path: getInvoicePath },
  {
    name: 'invoices-detail-long',
    account: 'longContent',
    path: (team) => `/invoices/${team.invoiceIds.withoutJob}`,
  },
  {
    name: 'invoices-detail-number-pending',
    account: 'owner',
    path: getNewInvoicePath,
    isOffline: true,
    prepare: (page) => pressButtons(page, 'Save invoice'),
  },
  {
    name: 'invoices-detail-no-letterhead',
    account: 'owner',
    path: getInvoicePath,
    async prepare(page, team) {
      const payload = { address: '', phone: '', email: '', taxNumber: '', paymentDetails: '' };
      await team.pushAs('owner', [{ type: 'saveTeam', payload }]);
      await triggerSync(page);
    },
  },
  {
    name: 'invoices-detail-deleted',
    account: 'owner',
    path: getInvoicePath,
    async prepare(page, team) {
      const payload = { id: team.invoiceIds.sycamoreCrownLift };
      await team.pushAs('owner', [{ type: 'deleteInvoice', payload }]);
      await triggerSync(page);
    },
  },
  {
    name: 'invoices-detail-client-changed',
    account: 'owner',
    path: (team) => `/invoice-edit?jobId=${team.jobIds.crownReduction}`,
    async prepare(page, team) {
      await pressButtons(page, 'Save invoice');
      await page.getByText('PF-0005').last().waitFor();
      const payload = { id: team.clientIds.millHouse, address: '2 Weir Road, Ludlow' };
      await team.pushAs('owner', [{ type: 'saveClient', payload }]);
      await triggerSync(page);
    },
  },
  {
    name: 'invoices-edit-preview',
    account: 'owner',
    path: getNewInvoicePath,
    async prepare(page) {
      await Promise.all([page.waitForEvent('popup'), pressButtons(page, 'Preview PDF')]);
    },
  },
  {
    name: 'invoices-edit-share-offline',
    account: 'owner',
    path: getNewInvoicePath,
    isOffline: true,
    prepare: (page) => pressButtons(page, 'Share'),
  },
  { name: 'invoices-edit', account: 'owner', path: getNewInvoicePath },
  {
    name: 'invoices-edit-line',
    account: 'owner',
    path: getNewInvoicePath,
    async prepare(page) {
      await pressButtons(page, '1 ×');
      await page.getByLabel('Quantity').fill('0');
      await pressButtons(page, 'Save line');
    },
  },
  {
    name: 'invoices-edit-invalid',
    account: 'owner',
    path: '/invoice-edit',
    async prepare(page) {
      await page.getByLabel('Tax rate').fill('120');
      await pressButtons(page, 'Save invoice');
    },
  },
  {
    name: 'invoices-edit-job-deleted',
    account: 'owner',
    path: getNewInvoicePath,
    async prepare(page, team) {
      await team.pushAs('owner', [{ type: 'deleteJob', payload: { id: team.jobIds.fellPoplars } }]);
      await triggerSync(page);
    },
  },
];
