import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../components/useFormatter';
import { formatInvoiceNumber } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Invoice } from '../../domain/records/invoice';
import { useCurrentDate } from '../../stores/clockStore';

interface InvoiceRowProps {
  invoice: Invoice;
  /** Leads with the client's name, which needs the icon's width. */
  hasClientName?: boolean;
}

export function InvoiceRow({ invoice, hasClientName = false }: InvoiceRowProps): ReactNode {
  const { formatDay, formatMoney } = useFormatter();
  const currentDate = useCurrentDate();
  const numberText = formatInvoiceNumber(invoice);
  return (
    <ListRow
      title={hasClientName ? invoice.clientName : numberText}
      subtitle={joinDetails(hasClientName && numberText, formatDay(invoice.issueDate, currentDate))}
      subtitleTone={invoice.number === null ? 'warning' : undefined}
      leading={!hasClientName && <IconTile glyph={ReceiptText} />}
      trailing={
        <AppText variant="rowTitle" isTabular>
          {formatMoney(invoice.total, invoice.currency)}
        </AppText>
      }
      onPress={() => router.navigate(`/invoices/${invoice.id}`)}
    />
  );
}
