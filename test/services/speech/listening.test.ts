import type { RecognitionMode, SpeechService } from '@/services/speech/SpeechService';

import { createTestSpeechService } from './createTestSpeechService';
import { mockRecognizer, OS_PROFILES } from './mockRecognizer';

const flushEvents = () => jest.advanceTimersByTimeAsync(10);

function requestSession(speech: SpeechService, mode: RecognitionMode = 'onDevice') {
  const listener = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  const session = speech.startListening(mode, listener);
  const getOutcome = () => ({
    text: listener.onTranscript.mock.lastCall?.[0].committedText,
    endReasons: listener.onEnd.mock.calls.flat(),
  });
  return { ...session, listener, getOutcome };
}

async function startSession(speech: SpeechService, mode?: RecognitionMode) {
  const session = requestSession(speech, mode);
  await flushEvents();
  return session;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(OS_PROFILES)('on %s', (os) => {
  it('keeps every word, once, across pauses', async () => {
    const session = await startSession(createTestSpeechService(os));

    for (const phrase of ['fix faucet', 'two hours', 'two hours']) {
      mockRecognizer.receiveSpeech(phrase);
      mockRecognizer.receivePause();
      await flushEvents();
    }
    session.stop();
    await jest.runAllTimersAsync();

    expect(session.getOutcome()).toEqual({
      text: 'fix faucet two hours two hours',
      endReasons: ['stopped'],
    });
  });

  it('commits the words spoken just before a stop', async () => {
    const session = await startSession(createTestSpeechService(os));

    mockRecognizer.receiveSpeech('parts $45');
    session.stop();
    await flushEvents();

    expect(session.getOutcome()).toEqual({ text: 'parts $45', endReasons: ['stopped'] });
  });

  it('appends after the recognizer reaches its time limit', async () => {
    const session = await startSession(createTestSpeechService(os));

    mockRecognizer.receiveSpeech('fix faucet');
    mockRecognizer.completeRun();
    await flushEvents();
    mockRecognizer.receiveSpeech('parts $45');

    expect(session.listener.onTranscript).toHaveBeenLastCalledWith({
      committedText: 'fix faucet',
      interimText: 'parts $45',
    });
  });

  it('reports a stop without speech as nothingHeard', async () => {
    const session = await startSession(createTestSpeechService(os));

    session.stop();
    await flushEvents();

    expect(session.getOutcome().endReasons).toEqual(['nothingHeard']);
  });
});

describe('after "parts $45" is heard', () => {
  let speech: SpeechService;
  let session: ReturnType<typeof requestSession>;

  beforeEach(async () => {
    speech = createTestSpeechService('ios18');
    session = await startSession(speech);
    mockRecognizer.receiveSpeech('parts $45');
  });

  it.each([
    ['not-allowed', 'permissionDenied'],
    ['service-not-allowed', 'unavailable'],
    ['language-not-supported', 'unavailable'],
    ['network', 'unavailable'],
    ['interrupted', 'interrupted'],
    ['audio-capture', 'interrupted'],
    ['client', 'interrupted'],
    ['too-many-requests', 'interrupted'],
  ])('keeps it when error %s ends the session as %s', async (error, expectedReason) => {
    mockRecognizer.failRun(error);
    await flushEvents();

    expect(session.getOutcome()).toEqual({ text: 'parts $45', endReasons: [expectedReason] });
  });

  it.each([
    ['result', { isFinal: true, results: [{ transcript: '' }] }],
    ['result', { isFinal: true, results: [] }],
    ['nomatch', null],
  ])('commits it and keeps listening on %s %j', (eventName, event) => {
    mockRecognizer.emitEvent(eventName, event);

    expect(session.getOutcome()).toEqual({ text: 'parts $45', endReasons: [] });
  });

  it('ignores a final result that repeats the previous one', () => {
    mockRecognizer.receivePause();
    mockRecognizer.emitEvent('result', { isFinal: true, results: [{ transcript: ' parts $45' }] });

    expect(session.getOutcome().text).toBe('parts $45');
  });

  it('stops normally once a whole run is silent', async () => {
    mockRecognizer.completeRun();
    await flushEvents();
    mockRecognizer.failRun('speech-timeout');
    await flushEvents();

    expect(session.getOutcome()).toEqual({ text: 'parts $45', endReasons: ['stopped'] });
  });

  it('ignores a second end event of the previous run', async () => {
    mockRecognizer.completeRun();
    mockRecognizer.emitEvent('end');
    await flushEvents();

    expect(session.getOutcome().endReasons).toEqual([]);
  });

  it('ends after a timeout when no end event follows an error', async () => {
    mockRecognizer.emitEvent('error', { error: 'not-allowed' });
    await jest.runAllTimersAsync();

    expect(session.getOutcome()).toEqual({ text: 'parts $45', endReasons: ['permissionDenied'] });
  });

  it('aborts a recognizer that ignores the stop', async () => {
    mockRecognizer.stop.mockReset();

    session.stop();
    await jest.runAllTimersAsync();

    expect(mockRecognizer.isRunning).toBe(false);
    expect(session.getOutcome()).toEqual({ text: 'parts $45', endReasons: ['stopped'] });
  });

  it('ends as interrupted when the app goes to the background', async () => {
    mockRecognizer.emitEvent('appState', 'background');
    await flushEvents();

    expect(session.getOutcome()).toEqual({ text: 'parts $45', endReasons: ['interrupted'] });
  });

  it('releases the audio session and its listeners at the end', async () => {
    session.stop();
    await flushEvents();

    expect(mockRecognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, expect.anything());
    expect(mockRecognizer.hasListeners()).toBe(false);
  });

  it('does not pass its last words to a session that starts while it stops', async () => {
    session.stop();
    const nextSession = await startSession(speech);
    mockRecognizer.receiveSpeech('mow lawn');
    mockRecognizer.receivePause();

    expect(nextSession.getOutcome()).toEqual({ text: 'mow lawn', endReasons: [] });
  });

  it('caps the restarts of one session', async () => {
    while (mockRecognizer.isRunning) {
      mockRecognizer.receiveSpeech('radio');
      mockRecognizer.completeRun();
      await flushEvents();
    }

    expect(session.getOutcome().endReasons).toEqual(['interrupted']);
  });
});

describe('starting', () => {
  it('delays a stop until the pending start has completed', async () => {
    const speech = createTestSpeechService('ios18');
    mockRecognizer.start.mockReset();
    const session = await startSession(speech);

    session.stop();
    expect(mockRecognizer.stop).not.toHaveBeenCalled();
    mockRecognizer.emitEvent('start');

    expect(mockRecognizer.stop).toHaveBeenCalledTimes(1);
  });

  it('ends as interrupted when the recognizer never starts', async () => {
    const speech = createTestSpeechService('android13');
    mockRecognizer.start.mockReset();

    const session = requestSession(speech);
    await jest.runAllTimersAsync();

    expect(session.getOutcome().endReasons).toEqual(['interrupted']);
  });

  it.each([
    ['onDevice', true],
    ['online', false],
  ] as const)('in %s mode sets requiresOnDeviceRecognition to %s', async (mode, expected) => {
    await startSession(createTestSpeechService('android13'), mode);

    expect(mockRecognizer.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(expected);
  });

  it.each([
    ['en-AU', 'AU', 'en-AU'],
    ['fr-CA', 'CA', 'en-CA'],
    ['en-GB', 'DE', 'en-GB'],
    ['de-DE', 'DE', 'en-US'],
    ['en', null, 'en-US'],
  ])('with language %s in region %s listens for %s', async (languageTag, regionCode, expected) => {
    await startSession(createTestSpeechService('ios18', { languageTag, regionCode }));

    expect(mockRecognizer.start.mock.lastCall[0].lang).toBe(expected);
  });
});

it('scales the volume to a level from 0 to 1', async () => {
  const { listener } = await startSession(createTestSpeechService('ios18'));

  [-2, 5, 10].forEach((value) => mockRecognizer.emitEvent('volumechange', { value }));

  expect(listener.onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
});
