import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PAPER_COLOR } from './paperColor';

/** Fades out the bottom of a cropped page, where the crop can cut through a line of text. */
export function PaperFade(): ReactElement {
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0 h-6">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="paperFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={PAPER_COLOR} stopOpacity={0} />
            <Stop offset={0.6} stopColor={PAPER_COLOR} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#paperFade)" />
      </Svg>
    </View>
  );
}
