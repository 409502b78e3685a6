import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from './getInitials';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tint, TINTS } from './tints';

type IconTileProps = ({ icon: IconName } | { initialsOf: string }) & { tone?: Tint };

export function IconTile({ tone = 'neutral', ...content }: IconTileProps): ReactElement {
  const { className, foreground } = TINTS[tone];

  return (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-field ${className}`}
    >
      {'icon' in content ? (
        <Icon name={content.icon} tone={foreground} />
      ) : (
        <Text variant="bodyStrong" tone={foreground} allowFontScaling={false}>
          {getInitials(content.initialsOf)}
        </Text>
      )}
    </View>
  );
}
