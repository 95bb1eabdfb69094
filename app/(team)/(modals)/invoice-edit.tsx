export { InvoiceEditScreen as default } from '../../../src/features/invoices';
