import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import clamp from 'lodash/clamp';
import { AppState } from 'react-native';

import type { SpeechEndReason, SpeechListener } from './SpeechService';
import { TranscriptBuffer } from './TranscriptBuffer';

const START_TIMEOUT_MS = 10_000;
const END_TIMEOUT_MS = 3_000;
/** Bounds a session in which background speech, such as a radio, never lets the input go silent. */
const MAX_RESTART_COUNT = 100;
/** `volumechange` reports -2 to 10, and anything below 0 is inaudible. */
const MAX_VOLUME = 10;

const SILENCE_ERRORS = new Set(['no-speech', 'speech-timeout']);
/** Any other error is `interrupted`, which the user can retry. */
const END_REASONS_BY_ERROR: Partial<Record<string, SpeechEndReason>> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'unavailable',
};

/**
 * One dictation, made of one or more runs of the native recognizer. A run can end by itself, at a
 * pause on Android 12 or after a minute on iOS; another one follows as long as the last heard words.
 */
export class RecognitionSession {
  private readonly buffer = new TranscriptBuffer();
  /** False from `recognizer.start` until the first event of that run, and after the session. */
  private isRunActive = false;
  private hasRunHeardWords = false;
  private restartCount = 0;
  /** Once set, the current run is the last. */
  private endReason: SpeechEndReason | null = null;
  private timeoutId?: ReturnType<typeof setTimeout>;
  private resolveEnd?: (reason: SpeechEndReason) => void;

  constructor(
    private readonly options: ExpoSpeechRecognitionOptions,
    private readonly listener: Omit<SpeechListener, 'onEnd'>,
  ) {}

  /** Resolves once the recognizer is idle and every word heard is committed. */
  async listen(): Promise<SpeechEndReason> {
    if (this.endReason) return this.endReason;

    const subscriptions = this.subscribeToEvents();
    try {
      return await new Promise((resolve) => {
        this.resolveEnd = resolve;
        this.startRun();
      });
    } finally {
      clearTimeout(this.timeoutId);
      subscriptions.forEach((subscription) => subscription.remove());
    }
  }

  stop(reason: SpeechEndReason): void {
    if (this.endReason) return;
    this.endReason = reason;
    // A native stop can overtake a pending start and leave the microphone on, so it waits for it.
    if (this.isRunActive) this.stopRun();
  }

  private subscribeToEvents(): { remove(): void }[] {
    return [
      recognizer.addListener('start', () => this.handleStart()),
      recognizer.addListener('result', (event) => this.handleResult(event)),
      // Not terminal, but the next result starts a new segment.
      recognizer.addListener('nomatch', () => this.commitInterim()),
      recognizer.addListener('error', ({ error }) => this.handleError(error)),
      recognizer.addListener('end', () => this.handleEnd()),
      recognizer.addListener('volumechange', ({ value }) =>
        this.listener.onLevel(clamp(value / MAX_VOLUME, 0, 1)),
      ),
      // Android reports no interruption for a call or an app switch.
      AppState.addEventListener('change', (state) => {
        if (state === 'background') this.stop('interrupted');
      }),
    ];
  }

  private startRun(): void {
    this.isRunActive = false;
    this.hasRunHeardWords = false;
    this.scheduleAbort(START_TIMEOUT_MS);
    recognizer.start(this.options);
  }

  private stopRun(): void {
    this.scheduleAbort(END_TIMEOUT_MS);
    recognizer.stop();
  }

  /** The native module does not guarantee a `start` or an `end` event. */
  private scheduleAbort(timeoutMs: number): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => {
      this.finishSession(this.endReason ?? 'interrupted');
      recognizer.abort();
    }, timeoutMs);
  }

  private handleStart(): void {
    this.isRunActive = true;
    clearTimeout(this.timeoutId);
    if (this.endReason) this.stopRun();
  }

  private handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    const text = results[0]?.transcript.trim() ?? '';
    if (text !== '') this.hasRunHeardWords = true;
    this.buffer.addResult(text, isFinal);
    this.listener.onTranscript(this.buffer.getTranscript());
  }

  private handleError(error: string): void {
    // Only `recognizer.abort` emits this, after the session that called it has finished.
    if (error === 'aborted') return;

    // Android can answer a stop with `client` in place of the final result.
    const isCausedByStop = error === 'client' && this.endReason !== null;
    if (!isCausedByStop && !SILENCE_ERRORS.has(error)) {
      this.endReason = END_REASONS_BY_ERROR[error] ?? 'interrupted';
    }
    this.isRunActive = true;
    this.scheduleAbort(END_TIMEOUT_MS);
  }

  private handleEnd(): void {
    // An `end` before any other event of this run belongs to the previous run.
    if (!this.isRunActive) return;

    if (this.endReason || !this.hasRunHeardWords) {
      this.finishSession(this.endReason ?? 'stopped');
    } else if (this.restartCount === MAX_RESTART_COUNT) {
      this.finishSession('interrupted');
    } else {
      this.commitInterim();
      this.restartCount += 1;
      this.startRun();
    }
  }

  private commitInterim(): void {
    this.buffer.commitInterim();
    this.listener.onTranscript(this.buffer.getTranscript());
  }

  private finishSession(reason: SpeechEndReason): void {
    this.isRunActive = false;
    this.commitInterim();
    const isEmpty = this.buffer.getTranscript().committedText === '';
    this.resolveEnd?.(reason === 'stopped' && isEmpty ? 'nothingHeard' : reason);
  }
}
