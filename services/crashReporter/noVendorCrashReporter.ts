import type { CrashReporter } from './CrashReporter';

/** A build without a crash reporting service: every report is discarded. */
export const noVendorCrashReporter: CrashReporter = {
  hasVendor: false,
  setEnabled() {},
  sendReport: () => false,
};
