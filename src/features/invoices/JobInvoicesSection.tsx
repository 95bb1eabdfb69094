import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CappedRows } from '../../components/CappedRows';
import { Section } from '../../components/Section';
import type { Job } from '../../domain/records/job';
import { useIsOwner, useRecordsWhere } from '../../sync/workspaceHooks';
import { sortInvoices } from './invoiceList';
import { InvoiceRow } from './InvoiceRow';

export function JobInvoicesSection({ job }: { job: Job }): ReactNode {
  const { id: jobId, status } = job;
  const isOwner = useIsOwner();
  const invoices = useRecordsWhere('invoice', 'jobId', jobId);
  // The job's main button is then "Create invoice".
  const isAwaitingInvoice = status === 'completed' && invoices.length === 0;
  if (!isOwner || isAwaitingInvoice) return null;
  return (
    <Section title="Invoices">
      <CappedRows
        title="Invoices"
        items={sortInvoices(invoices)}
        getKey={({ id }) => id}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      />
      <Button
        label="Create invoice"
        glyph={Plus}
        variant="card"
        size="standard"
        onPress={() => router.navigate({ pathname: '/invoice-edit', params: { jobId } })}
      />
    </Section>
  );
}
