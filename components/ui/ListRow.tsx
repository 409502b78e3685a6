import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint } from './tints';
import { useIsAmountStacked } from './useIsAmountStacked';

const ICON_TINTS = { default: 'neutral', warning: 'accent', danger: 'danger' } as const;

interface ListRowProps {
  title: string;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tint;
  leading?: ReactNode;
  /** An amount or count at the end of the row, or below the subtitle in a narrow row. */
  value?: string;
  trailing?: ReactNode;
  /** `warning` highlights the row; `danger` marks a destructive action. */
  tone?: keyof typeof ICON_TINTS;
  onPress?: () => void;
  /** Defaults to true for a pressable, non-destructive row with no `value` or `trailing`. */
  showChevron?: boolean;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'default',
  iconTone = ICON_TINTS[tone],
  leading,
  value = '',
  trailing,
  onPress,
  selected,
  showChevron = Boolean(onPress) &&
    !value &&
    !trailing &&
    tone !== 'danger' &&
    selected === undefined,
  numberOfLines,
  disabled = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isValueStacked = useIsAmountStacked(value);
  const valueText = value !== '' && (
    <Text variant="bodyStrong" tabular>
      {value}
    </Text>
  );
  const className = `min-h-12 flex-row items-center gap-3 px-4 py-3 ${tone === 'warning' ? 'bg-warning-surface' : ''} ${disabled ? 'opacity-40' : ''}`;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View className="flex-1">
        <Text
          variant="bodyStrong"
          tone={tone === 'danger' ? 'danger' : 'default'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {isValueStacked && valueText}
      </View>
      {!isValueStacked && valueText}
      {trailing}
      {selected && <Icon name="checkmark" size={22} tone="primary" />}
      {showChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );

  if (!onPress) {
    // Grouping would hide a control in `trailing` from screen readers.
    return (
      <View accessible={!trailing} aria-label={accessibilityLabel} className={className}>
        {content}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`active:bg-surface-muted ${className}`}
    >
      {content}
    </Pressable>
  );
}
