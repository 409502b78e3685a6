import type { FakeSpeech } from './FakeSpeech';

const WORD_INTERVAL_MS = 250;

/** Feeds `script` to the current session one word at a time, until either ends. */
export async function playDictation(speech: FakeSpeech, script: string): Promise<void> {
  const words = script.split(' ');
  for (const [index, word] of words.entries()) {
    if (!speech.isListening) return;
    speech.emitTranscript(words.slice(0, index).join(' '), word);
    speech.emitLevel(Math.random());
    await new Promise((resolve) => setTimeout(resolve, WORD_INTERVAL_MS));
  }
  speech.emitTranscript(script);
  speech.emitLevel(0);
}
