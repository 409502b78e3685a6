import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/useThemeColors';

/** Has the geometry of assets/images/source/splash-icon.svg, so the two splashes line up. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-10 -10 120 120">
      <Path
        d="M4 60V42a7.5 7.5 0 0 1 15 0V74a7.5 7.5 0 0 0 15 0V26a7.5 7.5 0 0 1 15 0V59a10 10 0 0 0 10 10H96M65 33H96M65 51H85"
        fill="none"
        stroke={colors.accent}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
