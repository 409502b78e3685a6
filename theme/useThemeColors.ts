import { useColorScheme } from 'react-native';

import palettes from './colors.json';

export type ColorToken = keyof typeof palettes.light;

/** The active palette, for props that take a color value instead of a class name. */
export function useThemeColors(): Record<ColorToken, string> {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
