import type {
  RecognitionMode,
  SpeechCapability,
  SpeechEndReason,
  SpeechListener,
  SpeechService,
  SpeechSession,
} from '@/services/speech/SpeechService';

/** A recognizer that hears whatever `emitTranscript` passes to it. */
export class FakeSpeech implements SpeechService {
  capability: SpeechCapability = { mode: 'onDevice', canDownloadLanguage: false };
  isPermissionGranted = true;
  settingsOpenCount = 0;
  readonly startedModes: RecognitionMode[] = [];

  private listener: SpeechListener | null = null;
  private heardText = '';

  get isListening(): boolean {
    return this.listener !== null;
  }

  async getCapability(): Promise<SpeechCapability> {
    return this.capability;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async downloadLanguage(): Promise<'installed' | 'pending'> {
    this.capability = { mode: 'onDevice', canDownloadLanguage: false };
    return 'installed';
  }

  startListening(mode: RecognitionMode, listener: SpeechListener): SpeechSession {
    this.startedModes.push(mode);
    this.listener = listener;
    this.heardText = '';
    return { stop: () => this.endSession(this.heardText ? 'stopped' : 'nothingHeard') };
  }

  emitTranscript(committedText: string, interimText = ''): void {
    this.heardText = `${committedText} ${interimText}`.trim();
    this.listener?.onTranscript({ committedText, interimText });
  }

  emitLevel(level: number): void {
    this.listener?.onLevel(level);
  }

  endSession(reason: SpeechEndReason): void {
    const { listener } = this;
    this.emitTranscript(this.heardText);
    this.listener = null;
    listener?.onEnd(reason);
  }
}
