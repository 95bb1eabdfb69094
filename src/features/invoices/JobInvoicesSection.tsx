import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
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
      <RowGroup>
        {sortInvoices(invoices).map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </RowGroup>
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
