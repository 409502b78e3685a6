import { useFonts } from 'expo-font';
import { hide as hideNativeSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { FONT_ASSETS } from '@/theme/fonts';

import { SplashScreen } from './SplashScreen';

/** The providers that hold no user data, and therefore outlive a restart of the runtime. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The router would hide it, but never mounts if startup fails. SplashScreen looks the same.
  useEffect(() => hideNativeSplash(), []);

  return (
    // Without `initialMetrics`, the provider renders a blank frame after the native splash.
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ToastProvider>{areFontsLoaded || fontError ? children : <SplashScreen />}</ToastProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
