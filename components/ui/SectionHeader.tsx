import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from './Button';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  /** An amount or count at the end of the header. */
  value?: string;
  action?: ButtonAction;
}

/**
 * Sits between cards that are 12 points apart. It is 44 points tall for the action's touch
 * target, and its negative margins overlap those gaps.
 */
export function SectionHeader({ title, value, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-4 -mt-2 min-h-11 flex-row items-center gap-3 px-1">
      <Text role="heading" variant="captionStrong" tone="muted" className="flex-1 py-2">
        {title}
      </Text>
      {Boolean(value) && (
        <Text variant="captionStrong" tone="muted" tabular>
          {value}
        </Text>
      )}
      {action && <TextButton {...action} size="small" />}
    </View>
  );
}
