import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SHADOWS } from '@/theme/shadows';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { hideToast, type Toast } from './toastStore';

const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { message, tone = 'success', action } = toast;
  const isError = tone === 'error';
  const foreground = isError ? 'on-danger' : 'background';
  const highlight = isError ? 'on-danger' : 'primary-inverse';

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeIn.duration(150)}>
      <View
        className={`min-h-12 flex-row items-center gap-2.5 rounded-button px-4 ${isError ? 'bg-danger' : 'bg-text'}`}
        style={SHADOWS.floating}
      >
        <Icon name={ICONS[tone]} tone={highlight} />
        <Text role="status" tone={foreground} className="flex-1 py-3">
          {message}
        </Text>
        {action && <TextButton label={action.label} tone={highlight} onPress={handleActionPress} />}
      </View>
    </Animated.View>
  );
}
