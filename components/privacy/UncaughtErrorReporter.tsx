import { useReportUncaughtErrors } from '@/hooks/useReportError';

/** A separate component, because the hook renders its caller again on every navigation. */
export function UncaughtErrorReporter(): null {
  useReportUncaughtErrors();
  return null;
}
