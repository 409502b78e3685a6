import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import type { RecognitionMode, SpeechEndReason } from '@/services/speech/SpeechService';

import type { PrivacyStore } from './privacyStore';

export type DictationProblem = Exclude<SpeechEndReason, 'stopped'> | 'consentDeclined';

export interface DictationState {
  /** Everything typed and heard. */
  text: string;
  /** How many characters at the end of `text` the recognizer may still revise. */
  interimLength: number;
  /** Null while the microphone is off. */
  listeningMode: RecognitionMode | null;
  /** The input level, from 0 to 1. */
  level: number;
  /** Why the last attempt to listen failed or ended early. */
  problem: DictationProblem | null;
  isAskingConsent: boolean;
  setText: (text: string) => void;
  setIsAskingConsent: (isAskingConsent: boolean) => void;
  /** Asks for consent and permission first, where they are needed. */
  startListening: () => Promise<void>;
  /** Resolves with `text` once the last words have arrived. It also cancels a pending start. */
  stopListening: () => Promise<string>;
  /** Like `stopListening`, for a user who chose not to speak: silence is not reported. */
  cancelListening: () => Promise<void>;
  /** Clears `problem` if a change to the consent or the system's permission has resolved it. */
  recheckAccess: () => Promise<void>;
}

export type DictationStore = StoreApi<DictationState>;

interface DictationDependencies {
  services: Pick<Services, 'speech' | 'keepAwake' | 'haptics'>;
  privacyStore: PrivacyStore;
}

function appendWords(text: string, words: string): string {
  const needsSpace = words !== '' && /\S$/.test(text);
  return needsSpace ? `${text} ${words}` : text + words;
}

export function createDictationStore(
  { services: { speech, keepAwake, haptics }, privacyStore }: DictationDependencies,
  initialText: string,
): DictationStore {
  let pendingStart: AbortController | null = null;
  let stopSession: (() => Promise<void>) | null = null;
  let isCanceled = false;

  const store = createStore<DictationState>((set) => ({
    text: initialText,
    interimLength: 0,
    listeningMode: null,
    level: 0,
    problem: null,
    isAskingConsent: false,
    setText,
    setIsAskingConsent: (isAskingConsent) => set({ isAskingConsent }),
    startListening,
    stopListening,
    cancelListening,
    recheckAccess,
  }));

  function setText(text: string): void {
    const { problem } = store.getState();
    store.setState({ text, problem: isVoiceBlocked(problem) ? problem : null });
  }

  /** Returns the mode to listen in, or null after recording why listening cannot start. */
  async function requestAccess(signal: AbortSignal): Promise<RecognitionMode | null> {
    const { mode } = await speech.getCapability();
    if (signal.aborted) return null;

    const { onlineSpeechConsent } = privacyStore.getState().prefs;
    if (mode === null) {
      store.setState({ problem: 'unavailable' });
    } else if (mode === 'online' && onlineSpeechConsent === 'declined') {
      store.setState({ problem: 'consentDeclined' });
    } else if (mode === 'online' && onlineSpeechConsent !== 'granted') {
      store.setState({ isAskingConsent: true });
    } else if (await speech.requestPermission(mode)) {
      return mode;
    } else {
      store.setState({ problem: 'permissionDenied' });
    }
    return null;
  }

  async function startListening(): Promise<void> {
    if (stopSession) return;
    pendingStart?.abort();
    pendingStart = new AbortController();
    const { signal } = pendingStart;
    try {
      const mode = await requestAccess(signal);
      if (mode && !signal.aborted) startSession(mode);
    } catch {
      store.setState({ problem: 'unavailable' });
    }
  }

  function startSession(mode: RecognitionMode): void {
    const precedingText = store.getState().text;
    const releaseWakeLock = keepAwake.acquireWakeLock();
    isCanceled = false;
    haptics.playFeedback('listening');
    if (mode === 'online') privacyStore.getState().recordChannelUse('onlineSpeech');
    store.setState({ listeningMode: mode, problem: null });

    const sessionEnd = new Promise<void>((resolve) => {
      const session = speech.startListening(mode, {
        onTranscript({ committedText, interimText }) {
          const text = appendWords(appendWords(precedingText, committedText), interimText);
          store.setState({ text, interimLength: interimText.length });
        },
        onLevel: (level) => store.setState({ level }),
        onEnd(reason) {
          stopSession = null;
          releaseWakeLock();
          const isExpected = reason === 'stopped' || (reason === 'nothingHeard' && isCanceled);
          store.setState({ listeningMode: null, level: 0, problem: isExpected ? null : reason });
          resolve();
        },
      });
      stopSession = (): Promise<void> => {
        session.stop();
        return sessionEnd;
      };
    });
  }

  async function stopListening(): Promise<string> {
    pendingStart?.abort();
    await stopSession?.();
    return store.getState().text;
  }

  async function cancelListening(): Promise<void> {
    isCanceled = true;
    await stopListening();
  }

  async function recheckAccess(): Promise<void> {
    const { problem } = store.getState();
    if (!isVoiceBlocked(problem)) return;

    const { mode } = await speech.getCapability();
    const isDeclined = privacyStore.getState().prefs.onlineSpeechConsent === 'declined';
    if (mode === null || (mode === 'online' && isDeclined)) return;
    if (problem === 'permissionDenied' && !(await speech.hasPermission(mode))) return;
    store.setState({ problem: null });
  }

  return store;
}

export function selectIsListening({ listeningMode }: DictationState): boolean {
  return listeningMode !== null;
}

/** Whether `problem` lasts until something changes outside the screen. */
export function isVoiceBlocked(problem: DictationProblem | null): boolean {
  return (
    problem === 'permissionDenied' || problem === 'consentDeclined' || problem === 'unavailable'
  );
}
