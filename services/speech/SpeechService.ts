/** `onDevice` only where the OS enforces it. With `online`, audio may reach Apple or Google. */
export type RecognitionMode = 'onDevice' | 'online';

export interface SpeechCapability {
  /** Null when the phone has no recognizer. */
  mode: RecognitionMode | null;
  /** Whether downloading the offline language would make `mode` become `onDevice`. */
  canDownloadLanguage: boolean;
}

export interface Transcript {
  /** Every word of the session that will no longer change. */
  committedText: string;
  interimText: string;
}

export type SpeechEndReason =
  'stopped' | 'nothingHeard' | 'interrupted' | 'permissionDenied' | 'unavailable';

export interface SpeechListener {
  onTranscript(transcript: Transcript): void;
  /** The input level, from 0 to 1. */
  onLevel(level: number): void;
  /** Called exactly once, after a last `onTranscript` has committed every word heard. */
  onEnd(reason: SpeechEndReason): void;
}

export interface SpeechSession {
  stop(): void;
}

export interface SpeechService {
  getCapability(): Promise<SpeechCapability>;
  hasPermission(mode: RecognitionMode): Promise<boolean>;
  /** Prompts if the system still allows it, and returns whether permission is granted. */
  requestPermission(mode: RecognitionMode): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** `pending` means that the system opened its own dialog or scheduled the download. */
  downloadLanguage(): Promise<'installed' | 'pending'>;
  startListening(mode: RecognitionMode, listener: SpeechListener): SpeechSession;
}
