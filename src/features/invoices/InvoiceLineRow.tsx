import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../components/useFormatter';
import type { InvoiceLine } from '../../domain/records/invoice';
import { calculateLineAmount } from '../../domain/rules/invoiceTotals';

interface InvoiceLineRowProps {
  line: InvoiceLine;
  currency: string;
  onPress?: () => void;
}

export function InvoiceLineRow({ line, currency, onPress }: InvoiceLineRowProps): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  return (
    <ListRow
      title={line.description}
      subtitle={`${formatNumber(line.qty)} × ${formatMoney(line.unitPrice, currency)}`}
      trailing={
        <>
          <AppText variant="rowTitle" isTabular>
            {formatMoney(calculateLineAmount(line).toNumber(), currency)}
          </AppText>
          {onPress && <Icon glyph={Pencil} size={18} />}
        </>
      }
      onPress={onPress}
    />
  );
}
