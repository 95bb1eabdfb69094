import type { Formatter } from '../../../core/formatter';
import type { Invoice } from '../../../domain/records/invoice';
import { renderFigure } from './blocks';
import { renderHtml, type Html } from './html';

type Totals = Pick<Invoice, 'subtotal' | 'tax' | 'total' | 'taxRatePct' | 'currency'>;

export function renderTotals({ formatMoney, formatNumber }: Formatter, totals: Totals): Html {
  const { subtotal, tax, total, taxRatePct, currency } = totals;
  const taxLabel = `Tax at ${formatNumber(taxRatePct)}%`;
  return renderHtml`
    <div class="totals">
      <div><span>Subtotal</span><span>${formatMoney(subtotal, currency)}</span></div>
      <div><span>${taxLabel}</span><span>${formatMoney(tax, currency)}</span></div>
      <div class="total"><strong>Total</strong>${renderFigure(formatMoney(total, currency))}</div>
    </div>
  `;
}
