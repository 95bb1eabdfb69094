export { JobInvoicesSection } from './JobInvoicesSection';
