import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ButtonAction } from './Button';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** A link below the subtitle, with its own touch target. */
  action?: ButtonAction;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  action,
  disabled = false,
}: SwitchRowProps): ReactElement {
  return (
    <View>
      <Pressable
        role="switch"
        aria-label={title}
        aria-checked={value}
        accessibilityHint={subtitle}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        className={`flex-row items-center gap-3 px-4 py-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
      >
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        <SwitchIndicator isOn={value} />
      </Pressable>
      {action && <TextButton {...action} size="small" className="-mt-5 self-start px-4" />}
    </View>
  );
}
