import { type ColorToken, useThemeColors } from './useThemeColors';

/** A color token, or one of the two aliases for the text colors. */
export type Tone = ColorToken | 'default' | 'muted';

export function useToneColor(tone: Tone): string {
  const colors = useThemeColors();
  if (tone === 'default') return colors.text;
  return tone === 'muted' ? colors['text-muted'] : colors[tone];
}
