import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';

/** Equal to `imageWidth` of the native splash in app.config.ts, which this screen replaces. */
const MARK_SIZE = 160;

/** Has no text, because it is also shown while the fonts load. */
export function SplashScreen(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Saybill"
      className="flex-1 items-center justify-center bg-hero"
    >
      <StatusBar style="light" />
      <BrandMark size={MARK_SIZE} />
    </View>
  );
}
