import { formatDecimal } from './decimal';
import { LINE_KIND_LABELS, type LineContent } from './lineItem';
import { formatMoney } from './money';

export function getLineTitle({ description, kind }: LineContent): string {
  return description || LINE_KIND_LABELS[kind];
}

/** Returns `2 hr × $85.00`, or `1 × $45.00` for counted items. */
export function formatLinePricing(line: LineContent, currency: string, locale: string): string {
  const quantity = formatDecimal(line.quantity, locale);
  const measure = line.unit === 'ea' ? quantity : `${quantity} ${line.unit}`.trim();
  return `${measure} × ${formatMoney(line.rateMinor, currency, locale)}`;
}
