import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type Tone, useToneColor } from '@/theme/useToneColor';

// Display sizes are already large, so they scale less than the 200% of running text.
const VARIANTS = {
  title: { className: 'font-display text-title', maxScale: 1.4 },
  amount: { className: 'font-display text-amount', maxScale: 1.4 },
  heading: { className: 'font-display text-heading', maxScale: 1.6 },
  headline: { className: 'font-semibold text-headline', maxScale: 1.6 },
  button: { className: 'font-semibold text-control', maxScale: 2 },
  field: { className: 'font-regular text-control', maxScale: 2 },
  body: { className: 'font-regular text-body', maxScale: 2 },
  bodyStrong: { className: 'font-semibold text-body', maxScale: 2 },
  caption: { className: 'font-regular text-caption', maxScale: 2 },
  captionStrong: { className: 'font-semibold text-caption', maxScale: 2 },
  chip: { className: 'font-semibold text-chip', maxScale: 2 },
  tab: { className: 'font-medium text-tab', maxScale: 1.2 },
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };
/**
 * iOS fits text by scaling its font, but not a fixed line height. If pixel rounding makes the
 * frame shorter than that height, no size fits and the text is drawn at 4 points.
 */
const FITTED_STYLE: TextStyle = { lineHeight: undefined };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Gives every digit the same width, for columns of amounts. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  tabular = false,
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useToneColor(tone);

  return (
    <NativeText
      className={`${VARIANTS[variant].className} ${className}`}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      style={[
        { color },
        tabular && TABULAR_STYLE,
        textProps.adjustsFontSizeToFit && FITTED_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
