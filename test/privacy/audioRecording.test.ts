import { createTestSpeechService } from '@/test/services/speech/createTestSpeechService';
import { mockRecognizer, OS_PROFILES } from '@/test/services/speech/mockRecognizer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(OS_PROFILES)('asks the recognizer for no recording on %s', async (os) => {
  const speech = createTestSpeechService(os);
  const startSpy = jest.spyOn(mockRecognizer, 'start').mockClear();
  const listener = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };

  const session = speech.startListening('onDevice', listener);
  await jest.advanceTimersByTimeAsync(10);
  session.stop();
  await jest.runAllTimersAsync();

  expect(startSpy).toHaveBeenCalledTimes(1);
  expect(startSpy.mock.lastCall?.[0]).not.toHaveProperty('recordingOptions');
});
