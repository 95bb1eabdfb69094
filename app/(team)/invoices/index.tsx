export { InvoiceListScreen as default } from '../../../src/features/invoices';
