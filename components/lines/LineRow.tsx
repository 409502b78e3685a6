import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import type { LineContent } from '@/domain/lineItem';
import { formatLinePricing, getLineTitle } from '@/domain/lineText';
import { formatMoney } from '@/domain/money';
import { REVIEW_REASONS, type ReviewReason } from '@/domain/reviewReason';
import { computeLineAmount } from '@/domain/totals';

import { LINE_KIND_ICONS } from './lineKindIcons';

const MAX_TEXT_LINES = 3;
/** In a narrower window, or with larger text, the description needs the icon's width. */
const MIN_WINDOW_WIDTH_FOR_ICON = 340;

interface LineRowProps {
  line: LineContent & { needsReview: boolean; reviewReason?: ReviewReason | null };
  currency: string;
  onPress?: () => void;
}

export function LineRow({ line, currency, onPress }: LineRowProps): ReactElement {
  const { locale } = useRegion();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICON;
  const title = getLineTitle(line);
  const amount = formatMoney(computeLineAmount(line), currency, locale);
  const pricing = formatLinePricing(line, currency, locale) + (line.taxable ? '' : ' · No tax');
  // A row that opens no sheet is the only view of its description, so it is not truncated.
  const rowProps = { title, onPress, numberOfLines: onPress && MAX_TEXT_LINES };

  if (!line.needsReview) {
    return (
      <ListRow
        {...rowProps}
        icon={hasIcon ? LINE_KIND_ICONS[line.kind] : undefined}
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
      icon={hasIcon ? 'help' : undefined}
      subtitle={details.join('\n')}
      trailing={
        <View className="items-end gap-1">
          {hasPrice && (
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
