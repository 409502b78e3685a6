import { act, screen } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';

/** Waits until the app is listening, then delivers a transcript. */
export async function emitSpeech(
  { services }: RenderedApp,
  committedText: string,
  interimText?: string,
): Promise<void> {
  await screen.findByRole('button', { name: 'Stop listening' });
  await act(async () => services.speech.emitTranscript(committedText, interimText));
}
