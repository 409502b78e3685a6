import type { DeviceLocale } from '@/domain/region';

export interface DeviceInfo extends DeviceLocale {
  appVersion: string;
  /** The value of `Platform.OS`, such as `ios`. */
  osName: string;
  osVersion: string;
}
