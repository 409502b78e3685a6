import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { useRegion } from '@/context/RuntimeContext';
import { formatPercent } from '@/domain/decimal';
import { formatMoney } from '@/domain/money';
import { computeBalanceDue } from '@/domain/totals';
import { useEditorState } from '@/hooks/editor/EditorContext';

import { TotalsRow } from './TotalsRow';

export function TotalsCard(): ReactElement {
  const { locale } = useRegion();
  const { subtotal, discountTotal, taxTotal, total } = useEditorState((state) => state.totals);
  const { currency, discountType, discountValue, taxRate, amountPaidMinor } = useEditorState(
    (state) => state.input,
  );
  const status = useEditorState((state) => state.savedDocument?.status);
  const balanceDue = computeBalanceDue({ total, amountPaidMinor });
  const hasBalance =
    amountPaidMinor > 0 && balanceDue >= 0 && status !== 'paid' && status !== 'void';

  function formatAmount(amountMinor: number): string {
    return formatMoney(amountMinor, currency, locale);
  }

  function formatPercentLabel(name: string, percent: number): string {
    return percent > 0 ? `${name} (${formatPercent(percent, locale)})` : name;
  }

  return (
    <RowGroup>
      <TotalsRow label="Subtotal" amount={formatAmount(subtotal)} />
      <TotalsRow
        label={formatPercentLabel('Discount', discountType === 'percent' ? discountValue : 0)}
        amount={discountType === 'none' ? null : `−${formatAmount(discountTotal)}`}
        sheetName="discount"
      />
      <TotalsRow
        label={formatPercentLabel('Tax', taxRate)}
        amount={taxRate === 0 ? null : formatAmount(taxTotal)}
        sheetName="tax"
      />
      <TotalsRow
        label="Already paid"
        amount={amountPaidMinor === 0 ? null : formatAmount(amountPaidMinor)}
        sheetName="amountPaid"
        error={balanceDue < 0 ? 'This is more than the total' : undefined}
      />
      {hasBalance && (
        <TotalsRow label="Balance due" amount={formatAmount(balanceDue)} isEmphasized />
      )}
    </RowGroup>
  );
}
