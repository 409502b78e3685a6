import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsAmountStacked } from '@/components/ui/useIsAmountStacked';
import { useRegion } from '@/context/RuntimeContext';
import type { LineContent } from '@/domain/lineItem';
import { formatLinePricing, getLineTitle } from '@/domain/lineText';
import { formatMoney } from '@/domain/money';
import { REVIEW_REASONS, type ReviewReason } from '@/domain/reviewReason';
import { computeLineAmount } from '@/domain/totals';

import { LINE_KIND_ICONS } from './lineKindIcons';

const MAX_TEXT_LINES = 3;

interface LineRowProps {
  line: LineContent & { needsReview: boolean; reviewReason?: ReviewReason | null };
  currency: string;
  onPress?: () => void;
}

export function LineRow({ line, currency, onPress }: LineRowProps): ReactElement {
  const { locale } = useRegion();
  const title = getLineTitle(line);
  const amount = formatMoney(computeLineAmount(line), currency, locale);
  const isAmountStacked = useIsAmountStacked(amount);
  const pricing = formatLinePricing(line, currency, locale) + (line.taxable ? '' : ' · No tax');
  // A row that opens no sheet is the only view of its description, so it is not truncated.
  const rowProps = { title, onPress, numberOfLines: onPress && MAX_TEXT_LINES };

  if (!line.needsReview) {
    return (
      <ListRow
        {...rowProps}
        icon={LINE_KIND_ICONS[line.kind]}
        subtitle={pricing}
        value={amount}
        accessibilityLabel={`${title}, ${pricing}, ${amount}`}
      />
    );
  }

  const hasPrice = line.rateMinor > 0;
  const details = [
    hasPrice && pricing,
    line.reviewReason && REVIEW_REASONS[line.reviewReason],
  ].filter(Boolean);

  return (
    <ListRow
      {...rowProps}
      tone="warning"
      icon="help"
      subtitle={details.join('\n')}
      trailing={
        <View className="items-end gap-1">
          {hasPrice && !isAmountStacked && (
            <Text variant="bodyStrong" tabular>
              {amount}
            </Text>
          )}
          <Chip label="Check" tone="accent" />
        </View>
      }
      accessibilityLabel={[title, 'Check', ...details].join(', ')}
    />
  );
}
