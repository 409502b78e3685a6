import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from './DeviceInfo';

export function getDeviceInfo(): DeviceInfo {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    osName: Platform.OS,
    // On Android, `Platform.Version` is the API level.
    osVersion: Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
  };
}
