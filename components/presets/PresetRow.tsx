import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useRegion } from '@/context/RuntimeContext';
import { formatCount } from '@/domain/formatCount';
import { getLineTitle } from '@/domain/lineText';
import { formatMoney } from '@/domain/money';
import type { Preset } from '@/domain/preset';
import { computeSubtotal } from '@/domain/totals';

const MAX_LISTED_LINE_COUNT = 6;

interface PresetRowProps {
  preset: Preset;
  targetCurrency?: string;
  onPress: () => void;
}

function describeContent({ lines, terms, notes }: Preset): string {
  if (lines.length === 0) return compact([terms, notes]).join(' · ') || 'No lines';
  const lineTitles = lines.slice(0, MAX_LISTED_LINE_COUNT).map(getLineTitle);
  return `${formatCount(lines.length, 'line')} · ${lineTitles.join(', ')}`;
}

export function PresetRow({
  preset,
  targetCurrency = preset.currency,
  onPress,
}: PresetRowProps): ReactElement {
  const { locale } = useRegion();
  const { name, lines, currency } = preset;
  const hasLines = lines.length > 0;

  return (
    <ListRow
      icon="albums-outline"
      title={name}
      subtitle={
        hasLines && currency !== targetCurrency
          ? `Priced in ${currency}. You’ll enter the ${targetCurrency} prices`
          : describeContent(preset)
      }
      value={hasLines ? formatMoney(computeSubtotal(lines), currency, locale) : undefined}
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
