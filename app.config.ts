import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';
import palettes from './theme/colors.json';

const APPLICATION_ID = 'com.saybill.app';
const BRAND_COLOR = palettes.light.hero;

/** Expo's template and libraries add these by default, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The union of the reasons in the libraries' own PrivacyInfo.xcprivacy files. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What Pro sync stores on the server. Free use sends nothing. */
const COLLECTED_DATA_TYPES = [
  'Contacts',
  'EmailAddress',
  'Name',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PhysicalAddress',
  'UserID',
];

const apiBaseUrl = z
  .url({ protocol: /^https$/, error: 'API_BASE_URL must be an https:// URL' })
  .optional()
  .parse(process.env.API_BASE_URL);

const config: ExpoConfig = {
  name: 'Saybill',
  slug: 'saybill',
  scheme: 'saybill',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: BRAND_COLOR,
  extra: { apiBaseUrl },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a development build reach Metro and the development server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // modules/backup-exclusion does the same for the database and the logo.
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { toolsButton: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    // Android 12 and later ignore `allowBackup` for device transfer. This plugin's extraction rules
    // include only shared preferences, which leaves out the database, the logo and AsyncStorage.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Saybill listens while you describe a job. No recording is kept.',
        speechRecognitionPermission: 'Saybill turns what you say into invoice lines.',
      },
    ],
    [
      'expo-image-picker',
      // `microphonePermission: false` would also remove the microphone from dictation.
      {
        cameraPermission: false,
        photosPermission: 'Saybill uses the picture you choose as your logo.',
      },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: {
            colorAccent: { light: palettes.light.primary, dark: palettes.dark.primary },
          },
        },
      },
    ],
  ],
};

export default config;
