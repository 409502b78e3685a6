import type { CrashReport } from '@/domain/crashReport';

/** An adapter starts disabled and collects nothing of its own. */
export interface CrashReporter {
  /** False in a build without a crash reporting service, which the privacy screens then say. */
  readonly hasVendor: boolean;
  /** Passing false discards the reports that are still queued. */
  setEnabled(isEnabled: boolean): void;
  /** Returns whether the report was accepted for delivery. */
  sendReport(report: CrashReport): boolean;
}
