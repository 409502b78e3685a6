import { colord } from 'colord';
import { z } from 'zod';

import { getLegibleAccentColor } from './branding';
import { businessProfileSchema, DEFAULT_ACCENT_COLOR } from './businessProfile';

/** Each one is dark enough to print unchanged. */
export const ACCENT_SWATCHES = [
  { name: 'Navy', color: DEFAULT_ACCENT_COLOR },
  { name: 'Blue', color: '#1560BD' },
  { name: 'Teal', color: '#0F6E73' },
  { name: 'Green', color: '#1E7040' },
  { name: 'Gold', color: '#8A6500' },
  { name: 'Orange', color: '#B5480A' },
  { name: 'Red', color: '#B3202A' },
  { name: 'Pink', color: '#B01E68' },
  { name: 'Purple', color: '#6239A8' },
  { name: 'Slate', color: '#4A5868' },
  { name: 'Black', color: '#1C1C1C' },
] as const;

/** Converts a hex color, with or without `#`, or an `rgb()` or `hsl()` color to `#RRGGBB`. */
function normalizeColorText(text: string): string {
  const color = [colord(text), colord(`#${text}`)].find((candidate) => candidate.isValid());
  // Four hex digits parse as RGBA, but here they are an incomplete six-digit code.
  const isAccepted = color?.alpha() === 1 && !/^#?\w{4}$/.test(text);
  return isAccepted ? color.toHex().toUpperCase() : text;
}

export const accentColorInputSchema = z
  .string()
  .trim()
  .transform(normalizeColorText)
  .pipe(businessProfileSchema.shape.accentColor);

export function isSameColor(firstColor: string, secondColor: string): boolean {
  return colord(firstColor).isEqual(secondColor);
}

export function isDarkenedInPrint(accentColor: string): boolean {
  return !isSameColor(getLegibleAccentColor(accentColor), accentColor);
}
