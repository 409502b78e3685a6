import type { CrashReport } from '@/domain/crashReport';
import type { DeviceInfo } from '@/services/device/DeviceInfo';

/** `Error.name` is writable, so any other value is reported as `Error`. */
const REPORTABLE_ERROR_CLASSES = new Set([
  'AxiosError',
  'BillingError',
  'Invariant Violation',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
]);

/**
 * Captures a bundle name with a line and a column, which is all that a source map needs. Function
 * names are left out because a computed property can name a function after user text, and paths
 * because the iOS container path identifies the installation.
 */
const BUNDLE_FRAME_PATTERN =
  /^\s+at .*\b(main\.jsbundle|index(?:\.[a-z]+)?\.bundle)\S*:(\d+):(\d+)\)?$/;

function getErrorClass(error: unknown): string {
  if (!(error instanceof Error)) return 'NonError';
  return REPORTABLE_ERROR_CLASSES.has(error.name) ? error.name : 'Error';
}

function getStackFrames(error: unknown): string[] {
  // A stack starts with the name and the message, whose lines can imitate frames. If the message
  // was replaced after the stack was captured, the end of that header is unknown.
  if (!(error instanceof Error) || !error.stack?.includes(error.message)) return [];
  const headerLineCount = `${error.name}: ${error.message}`.split('\n').length;
  return error.stack
    .split('\n')
    .slice(headerLineCount)
    .flatMap((line) => BUNDLE_FRAME_PATTERN.exec(line)?.slice(1).join(':') ?? []);
}

/** `routeSegments` are route file names, such as `['(stack)', 'documents', '[id]']`. */
export function buildCrashReport(
  error: unknown,
  routeSegments: readonly string[],
  { appVersion, osName, osVersion }: DeviceInfo,
): CrashReport {
  const pathSegments = routeSegments.filter((segment) => !segment.startsWith('('));
  return {
    errorClass: getErrorClass(error),
    stackFrames: getStackFrames(error),
    routePattern: `/${pathSegments.join('/')}`,
    appVersion,
    osName,
    osVersion,
  };
}
