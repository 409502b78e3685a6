import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import { formatMoney } from '@/domain/money';

interface AmountSummaryProps {
  label: string;
  /** Null while the amount cannot be computed. */
  amountMinor: number | null;
  currency: string;
}

/** The large running amount above a form's main button. */
export function AmountSummary({ label, amountMinor, currency }: AmountSummaryProps): ReactElement {
  const { locale } = useRegion();
  const amount = amountMinor === null ? '—' : formatMoney(amountMinor, currency, locale);

  return (
    <View accessible aria-label={`${label}: ${amount}`} className="flex-row items-center gap-3">
      <Text tone="muted">{label}</Text>
      <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit className="flex-1 text-right">
        {amount}
      </Text>
    </View>
  );
}
