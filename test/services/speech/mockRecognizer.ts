import { EventEmitter } from 'node:events';

export const OS_PROFILES = ['android12', 'android13', 'ios17', 'ios18'] as const;
export type OsProfile = (typeof OS_PROFILES)[number];

/** The native module of expo-speech-recognition, with the event sequences of each OS. */
class MockRecognizer {
  os: OsProfile = 'ios18';
  isRunning = false;

  private readonly emitter = new EventEmitter();
  private segmentText = '';
  private hasFinalizedSegment = false;

  readonly start = jest.fn();
  readonly stop = jest.fn();
  readonly abort = jest.fn();
  readonly setAudioSessionActiveIOS = jest.fn();
  readonly isRecognitionAvailable = jest.fn();
  readonly supportsOnDeviceRecognition = jest.fn();
  readonly getSupportedLocales = jest.fn();
  readonly androidTriggerOfflineModelDownload = jest.fn();

  // The microphone is granted, and the iOS speech permission is denied.
  readonly getMicrophonePermissionsAsync = async () => ({ granted: true });
  readonly requestMicrophonePermissionsAsync = async () => ({ granted: true });
  readonly getPermissionsAsync = async () => ({ granted: false });
  readonly requestPermissionsAsync = async () => ({ granted: false });

  resetState(os: OsProfile) {
    jest.resetAllMocks();
    this.emitter.removeAllListeners();
    this.os = os;
    this.isRunning = false;

    // Every native call answers with events on a later tick.
    this.start.mockImplementation(() => setTimeout(() => this.startRun()));
    this.stop.mockImplementation(() => setTimeout(() => this.stopRun()));
    this.abort.mockImplementation(() => setTimeout(() => this.failRun('aborted')));
    this.isRecognitionAvailable.mockReturnValue(true);
    this.supportsOnDeviceRecognition.mockReturnValue(true);
    const locales = os === 'android12' ? [] : ['en-GB', 'en-US'];
    const installedLocales = os === 'android13' ? ['en-US'] : locales;
    this.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
  }

  addListener(eventName: string, listener: (event: unknown) => void) {
    this.emitter.on(`native:${eventName}`, listener);
    return { remove: () => this.emitter.off(`native:${eventName}`, listener) };
  }

  emitEvent(eventName: string, event?: unknown) {
    // The prefix avoids EventEmitter's special handling of `error`.
    this.emitter.emit(`native:${eventName}`, event);
  }

  hasListeners() {
    return this.emitter.eventNames().length > 0;
  }

  /** Words that arrive while no run is active are lost, as on a phone. */
  receiveSpeech(text: string) {
    if (!this.isRunning) return;
    for (const word of text.split(' ')) {
      this.segmentText = `${this.segmentText} ${word}`.trim();
      this.emitResult(false);
    }
  }

  receivePause() {
    if (this.os === 'android12') this.completeRun();
    else if (this.os !== 'ios17') this.finalizeSegment();
  }

  completeRun() {
    this.finalizeSegment();
    this.endRun();
  }

  failRun(error: string) {
    this.emitEvent('error', { error });
    this.endRun();
  }

  private startRun() {
    this.isRunning = true;
    this.segmentText = '';
    this.hasFinalizedSegment = false;
    this.emitEvent('start');
  }

  private stopRun() {
    if (this.os === 'android13') this.failRun('client');
    else if (this.segmentText === '' && !this.hasFinalizedSegment) this.failRun('no-speech');
    else this.completeRun();
  }

  private endRun() {
    this.isRunning = false;
    this.emitEvent('end');
  }

  private finalizeSegment() {
    this.emitResult(true);
    this.segmentText = '';
    this.hasFinalizedSegment = true;
  }

  private emitResult(isFinal: boolean) {
    const prefix = this.os === 'ios18' && this.hasFinalizedSegment ? ' ' : '';
    const results = this.segmentText ? [{ transcript: prefix + this.segmentText }] : [];
    this.emitEvent('result', { isFinal, results });
  }
}

export const mockRecognizer = new MockRecognizer();
