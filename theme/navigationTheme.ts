import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeColors } from './useThemeColors';

/** Colors the views that the navigators draw, such as the background during a transition. */
export function useNavigationTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const colors = useThemeColors();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}
