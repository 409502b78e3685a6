import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palettes from './theme/colors.json';

const APPLICATION_ID = 'com.saybill.app';
const BRAND_COLOR = palettes.light.hero;

const config: ExpoConfig = {
  name: 'Saybill',
  slug: 'saybill',
  scheme: 'saybill',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
};

export default config;
