export { InvoiceDetailScreen } from './InvoiceDetailScreen';
export { InvoiceEditScreen } from './InvoiceEditScreen';
export { InvoiceListScreen } from './InvoiceListScreen';
export { JobInvoicesSection } from './JobInvoicesSection';
