import { router, useLocalSearchParams } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useFormatter } from '../../components/useFormatter';
import { formatInvoiceNumber } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Invoice } from '../../domain/records/invoice';
import { useRecord, useSyncStatus } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
import { ClientChangeNotice } from './ClientChangeNotice';
import { InvoiceExportButtons } from './InvoiceExportButtons';
import { InvoiceLineRows } from './InvoiceLineRows';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoiceTotalsCard } from './InvoiceTotalsCard';
import { LetterheadNotice } from './LetterheadNotice';

function InvoiceSyncState({ invoice }: { invoice: Invoice }): ReactNode {
  const isOffline = useSyncStatus((status) => status.problem === 'offline');
  if (invoice.number !== null || !isOffline) return <UnsentLabel recordId={invoice.id} />;
  return (
    <Notice
      glyph={CloudUpload}
      message="Saved on this phone. It gets its number, and can be shared, once you have signal."
    />
  );
}

function ClientAndJobRows({ invoice }: { invoice: Invoice }): ReactNode {
  const job = useRecord('job', invoice.jobId);
  return (
    <RowGroup>
      <ListRow
        title={invoice.clientName}
        subtitle={joinDetails('Client', invoice.clientAddress ?? 'No address')}
        leading={<IconTile glyph={User} />}
        onPress={() => router.navigate(`/clients/${invoice.clientId}`)}
      />
      {job && (
        <ListRow
          title={job.title}
          subtitle="Job"
          leading={<IconTile glyph={TreeDeciduous} />}
          onPress={() => router.navigate(`/jobs/${job.id}`)}
        />
      )}
    </RowGroup>
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactNode {
  const { formatDate } = useFormatter();
  const { previewInvoicePdf, shareInvoicePdf } = useExports();
  const { id, lines, currency, taxRatePct, notes } = invoice;

  function editInvoice(): void {
    router.navigate({ pathname: '/invoice-edit', params: { id } });
  }

  return (
    <Screen
      title={formatInvoiceNumber(invoice)}
      headerActions={<InvoiceMenu invoice={invoice} onEdit={editInvoice} />}
      footer={
        <InvoiceExportButtons
          onPreview={() => previewInvoicePdf(id)}
          onShare={() => shareInvoicePdf(id)}
        />
      }
    >
      <InvoiceSyncState invoice={invoice} />
      <ClientAndJobRows invoice={invoice} />
      <ClientChangeNotice invoice={invoice} />
      <RowGroup>
        <DetailRow label="Issue date" value={formatDate(invoice.issueDate)} />
      </RowGroup>
      <Section
        title="Line items"
        action={{ label: 'Edit', accessibilityLabel: 'Edit line items', onPress: editInvoice }}
      >
        <InvoiceLineRows lines={lines} currency={currency} />
      </Section>
      <InvoiceTotalsCard lines={lines} currency={currency} taxRatePct={taxRatePct} />
      <LetterheadNotice />
      <RowGroup>{notes !== null && <DetailRow label="Notes" value={notes} />}</RowGroup>
    </Screen>
  );
}

export function InvoiceDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoice = useRecord('invoice', id);
  return (
    <OwnerOnly>
      {invoice ? <InvoiceDetail invoice={invoice} /> : <DeletedRecordScreen title="Invoice" />}
    </OwnerOnly>
  );
}
