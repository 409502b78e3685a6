import Constants from 'expo-constants';

import { noVendorAds } from './ads/noVendorAds';
import { noVendorBilling } from './billing/noVendorBilling';
import { noVendorCrashReporter } from './crashReporter/noVendorCrashReporter';
import { createDeviceServices } from './createDeviceServices';
import type { Services } from './Services';

export function createProductionServices(): Services {
  return {
    ...createDeviceServices(),
    billing: noVendorBilling,
    ads: noVendorAds,
    crashReporter: noVendorCrashReporter,
    apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl ?? null,
  };
}
