import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import { getCurrencyDecimals } from '@/domain/currency';
import { scaleToInteger } from '@/domain/decimal';
import { formatMoney, getCurrencySymbol } from '@/domain/money';
import { useProfile } from '@/hooks/useProfile';
import { SHADOWS } from '@/theme/shadows';

const CARD_STYLE = [SHADOWS.floating, { transform: [{ rotate: '1.5deg' }] }];

/** An illustration of a spoken sentence and the lines that it becomes, in the user's currency. */
export function DictationExample(): ReactElement {
  const { locale } = useRegion();
  const { currency } = useProfile();
  const symbol = getCurrencySymbol(currency, locale);

  function formatPrice(amountMajor: number): string {
    return formatMoney(
      scaleToInteger(amountMajor, getCurrencyDecimals(currency)),
      currency,
      locale,
    );
  }

  return (
    <View aria-hidden className="mb-4 w-full max-w-[304px] gap-3">
      <View className="mr-7 rounded-hero rounded-bl bg-hero px-4 py-3.5">
        <Text tone="on-hero">{`“Fix kitchen faucet, 2 hours at ${symbol}85 an hour, parts ${symbol}45”`}</Text>
      </View>
      <View className="ml-7 rounded-card" style={CARD_STYLE}>
        <RowGroup>
          <ListRow
            title="Fix kitchen faucet"
            subtitle={`2 hr × ${formatPrice(85)}`}
            value={formatPrice(170)}
          />
          <ListRow title="Parts" subtitle={`1 × ${formatPrice(45)}`} value={formatPrice(45)} />
        </RowGroup>
      </View>
    </View>
  );
}
