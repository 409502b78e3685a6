import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TINTS } from './tints';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'warning-outline',
} satisfies Record<string, IconName>;

export type BannerTone = keyof typeof DEFAULT_ICONS;

interface BannerProps {
  title: string;
  message?: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
}: BannerProps): ReactElement {
  useAnnouncement(tone === 'info' ? undefined : title);
  const isWarning = tone === 'warning';

  return (
    <View
      className={`flex-row items-start gap-3 rounded-card border border-text/10 px-4 py-3 ${TINTS[tone].className}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-field ${isWarning ? 'bg-accent' : 'bg-surface'}`}
      >
        <Icon name={icon} tone={isWarning ? 'on-accent' : tone} />
      </View>
      <View className="min-h-10 flex-1 justify-center">
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(message) && (
          <Text variant="caption" tone={isWarning ? 'muted' : 'default'}>
            {message}
          </Text>
        )}
        {action && <TextButton {...action} className="-mb-2.5 -mt-1 self-start" />}
      </View>
      {onDismiss && (
        <View className="-mx-3 -mt-2.5">
          <IconButton icon="close" label="Dismiss" variant="subtle" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
