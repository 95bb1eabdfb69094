import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../components/useFormatter';
import type { Invoice } from '../../domain/records/invoice';
import { calculateLineAmount } from '../../domain/rules/invoiceTotals';

interface InvoiceLineRowsProps extends Pick<Invoice, 'lines' | 'currency'> {
  onPressLine?: (index: number) => void;
}

export function InvoiceLineRows({ lines, currency, onPressLine }: InvoiceLineRowsProps): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  return (
    <RowGroup>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.description}
          subtitle={`${formatNumber(line.qty)} × ${formatMoney(line.unitPrice, currency)}`}
          trailing={
            <>
              <AppText variant="rowTitle" isTabular>
                {formatMoney(calculateLineAmount(line).toNumber(), currency)}
              </AppText>
              {onPressLine && <Icon glyph={Pencil} size={18} />}
            </>
          }
          onPress={onPressLine && (() => onPressLine(index))}
        />
      ))}
    </RowGroup>
  );
}
