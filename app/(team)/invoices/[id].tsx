export { InvoiceDetailScreen as default } from '../../../src/features/invoices';
