import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatter } from '../../components/useFormatter';
import { SPACE } from '../../core/theme/metrics';
import type { Invoice } from '../../domain/records/invoice';
import { calculateInvoiceTotals } from '../../domain/rules/invoiceTotals';

interface AmountRowProps {
  label: string;
  amount: number | null;
  currency: string;
  isTotal?: boolean;
}

function AmountRow({ label, amount, currency, isTotal }: AmountRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <View accessible style={styles.row}>
      <AppText variant={isTotal ? 'rowTitle' : 'secondary'}>{label}</AppText>
      <AppText variant={isTotal ? 'largeTitle' : 'secondary'} isTabular>
        {amount === null ? '–' : formatMoney(amount, currency)}
      </AppText>
    </View>
  );
}

interface InvoiceTotalsCardProps extends Pick<Invoice, 'lines' | 'currency'> {
  /** Null while the typed rate is invalid, which leaves the tax and the total blank. */
  taxRatePct: number | null;
}

export function InvoiceTotalsCard({
  lines,
  currency,
  taxRatePct,
}: InvoiceTotalsCardProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { subtotal, tax, total } = calculateInvoiceTotals(lines, taxRatePct ?? 0);
  const hasRate = taxRatePct !== null;
  const taxLabel = hasRate ? `Tax ${formatNumber(taxRatePct)}%` : 'Tax';
  return (
    <Card>
      <AmountRow label="Subtotal" amount={subtotal} currency={currency} />
      <AmountRow label={taxLabel} amount={hasRate ? tax : null} currency={currency} />
      <Divider bold />
      <AmountRow label="Total" amount={hasRate ? total : null} currency={currency} isTotal />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
