import type { AdService } from './AdService';

/** A build without an ad network: nothing is requested and no ad ever loads. */
export const noVendorAds: AdService = {
  hasVendor: false,
  setPersonalized() {},
  load: () => false,
  isLoaded: () => false,
  onLoaded: () => () => {},
  show: async () => ({ completed: false }),
};
