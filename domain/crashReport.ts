/** Everything that a crash report can hold. Error messages are absent: they can contain user text. */
export interface CrashReport {
  errorClass: string;
  stackFrames: string[];
  routePattern: string;
  appVersion: string;
  osName: string;
  osVersion: string;
}
