import type { CrashReport } from '@/domain/crashReport';
import type { CrashReporter } from '@/services/crashReporter/CrashReporter';

/** Queues every report that it receives, even while disabled, and delivers none. */
export class FakeCrashReporter implements CrashReporter {
  readonly hasVendor: boolean = true;
  isEnabled = false;
  queuedReports: CrashReport[] = [];

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (!isEnabled) this.queuedReports = [];
  }

  sendReport(report: CrashReport): boolean {
    this.queuedReports.push(report);
    return true;
  }
}
