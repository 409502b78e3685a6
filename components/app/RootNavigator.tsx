import { Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DeletionConfirmation } from '@/components/privacy/DeletionConfirmation';
import { UncaughtErrorReporter } from '@/components/privacy/UncaughtErrorReporter';
import { useNavigationTheme } from '@/theme/navigationTheme';

/**
 * Routes that have a close button. They are cards and not native modals, because iOS presents
 * every screen that is pushed above a modal as another modal.
 */
const SLIDE_UP_ROUTE_NAMES = ['(stack)/capture', '(stack)/upgrade'];

export function RootNavigator(): ReactElement {
  const slideUpAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <UncaughtErrorReporter />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: SLIDE_UP_ROUTE_NAMES.includes(route.name) ? slideUpAnimation : 'default',
          animationDuration: 300,
        })}
      />
      <DeletionConfirmation />
    </ThemeProvider>
  );
}
