import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { type Tone, useToneColor } from '@/theme/useToneColor';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  const color = useToneColor(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
