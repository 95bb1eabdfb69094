import { router, useLocalSearchParams } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { GroupedList } from '../../components/screen/GroupedList';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/Section';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useFormatter } from '../../components/useFormatter';
import { formatInvoiceNumber } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import type { Invoice } from '../../domain/records/invoice';
import { useRecord, useSyncStatus } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
import { ClientChangeNotice } from './ClientChangeNotice';
import { InvoiceExportButtons } from './InvoiceExportButtons';
import { InvoiceLineRow } from './InvoiceLineRow';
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

  const details = (
    <>
      <InvoiceSyncState invoice={invoice} />
      <ClientAndJobRows invoice={invoice} />
      <ClientChangeNotice invoice={invoice} />
      <RowGroup>
        <DetailRow label="Issue date" value={formatDate(invoice.issueDate)} />
      </RowGroup>
      <View style={styles.linesHeader}>
        <SectionHeader
          title="Line items"
          action={{ label: 'Edit', accessibilityLabel: 'Edit line items', onPress: editInvoice }}
        />
      </View>
    </>
  );
  const totalsAndNotes = (
    <>
      <InvoiceTotalsCard lines={lines} currency={currency} taxRatePct={taxRatePct} />
      <LetterheadNotice />
      <RowGroup>{notes !== null && <DetailRow label="Notes" value={notes} />}</RowGroup>
    </>
  );

  return (
    <Screen
      title={formatInvoiceNumber(invoice)}
      isScrollable={false}
      headerActions={<InvoiceMenu invoice={invoice} onEdit={editInvoice} />}
      footer={
        <InvoiceExportButtons
          onPreview={() => previewInvoicePdf(id)}
          onShare={() => shareInvoicePdf(id)}
        />
      }
    >
      <GroupedList
        header={details}
        groups={[{ items: Array.from(lines.entries()) }]}
        getKey={([index]) => String(index)}
        renderItem={([, line]) => <InvoiceLineRow line={line} currency={currency} />}
        footer={totalsAndNotes}
      />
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

// `SectionHeader` has its own spacing, so this cancels the list header's gap on both sides.
const styles = StyleSheet.create({ linesHeader: { marginVertical: -SPACE.md } });
