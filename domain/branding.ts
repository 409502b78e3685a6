import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

extend([accessibilityPlugin]);

/** What Pro adds to a printed document. */
export interface Branding {
  accentColor: string;
  logoDataUri: string | null;
}

const DARKENING_STEP = 0.02;
const TINT_LIGHTNESS = 95;
const MAX_TINT_SATURATION = 30;

/** Darkens `accentColor`, keeping its hue, until text in it has a 4.5:1 contrast on its tint. */
export function getLegibleAccentColor(accentColor: string): string {
  const tint = getAccentTint(accentColor);
  let color = colord(accentColor);
  while (!color.isReadable(tint)) color = color.darken(DARKENING_STEP);
  return color.toHex();
}

/** The near-white background behind the amount due. */
export function getAccentTint(accentColor: string): string {
  const { h, s } = colord(accentColor).toHsl();
  return colord({ h, s: Math.min(s, MAX_TINT_SATURATION), l: TINT_LIGHTNESS }).toHex();
}
