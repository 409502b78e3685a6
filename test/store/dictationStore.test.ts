import { createDictationStore } from '@/store/dictationStore';
import { createPrivacyStore } from '@/store/privacyStore';
import { createDeferred } from '@/test/support/deferred';
import { createTestServices } from '@/test/support/testServices';

async function createDictation(initialText = '') {
  const services = createTestServices();
  const privacyStore = await createPrivacyStore(services);
  const { getState } = createDictationStore({ services, privacyStore }, initialText);
  return { ...services, privacyStore, getState };
}

async function createOnlineDictation(onlineSpeechConsent: 'unasked' | 'granted' | 'declined') {
  const dictation = await createDictation();
  dictation.speech.capability = { mode: 'online', canDownloadLanguage: false };
  await dictation.privacyStore.getState().updatePrefs({ onlineSpeechConsent });
  return dictation;
}

describe('the text', () => {
  it.each([
    ['', 'parts $45'],
    ['Fix faucet', 'Fix faucet parts $45'],
    ['Fix faucet\n', 'Fix faucet\nparts $45'],
  ])('appends speech to %j', async (typedText, expectedText) => {
    const { speech, getState } = await createDictation(typedText);

    await getState().startListening();
    speech.emitTranscript('parts', '$45');

    expect(getState()).toMatchObject({ text: expectedText, interimLength: 3 });
  });

  it('continues after an interruption', async () => {
    const { speech, getState } = await createDictation();
    await getState().startListening();
    speech.emitTranscript('', 'two hours');
    speech.endSession('interrupted');

    await getState().startListening();
    speech.emitTranscript('at $85');

    expect(getState()).toMatchObject({ text: 'two hours at $85', problem: null });
  });
});

describe('the microphone', () => {
  it('holds the wake lock only while listening', async () => {
    const { keepAwake, getState } = await createDictation();
    const releaseWakeLock = jest.fn();
    keepAwake.acquireWakeLock.mockReturnValue(releaseWakeLock);

    await getState().startListening();
    expect(releaseWakeLock).not.toHaveBeenCalled();
    await getState().stopListening();

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  it('starts one session for a double tap', async () => {
    const { speech, getState } = await createDictation();

    await Promise.all([getState().startListening(), getState().startListening()]);

    expect(speech.startedModes).toEqual(['onDevice']);
  });

  it('stays off when it is stopped during the permission prompt', async () => {
    const { speech, getState } = await createDictation();
    const prompt = createDeferred();
    const answer = createDeferred<boolean>();
    jest.spyOn(speech, 'requestPermission').mockImplementation(() => {
      prompt.resolve();
      return answer.promise;
    });

    const pendingStart = getState().startListening();
    await prompt.promise;
    await getState().stopListening();
    answer.resolve(true);
    await pendingStart;

    expect(speech.startedModes).toEqual([]);
  });

  it('keeps the permission problem while permission is still denied', async () => {
    const { speech, getState } = await createDictation();
    speech.isPermissionGranted = false;
    await getState().startListening();

    await getState().recheckAccess();

    expect(getState().problem).toBe('permissionDenied');
  });
});

describe('online recognition', () => {
  it('asks for consent before it starts', async () => {
    const { speech, getState } = await createOnlineDictation('unasked');

    await getState().startListening();

    expect(getState().isAskingConsent).toBe(true);
    expect(speech.startedModes).toEqual([]);
  });

  it('neither starts nor asks again after a refusal', async () => {
    const { speech, getState } = await createOnlineDictation('declined');

    await getState().startListening();

    expect(getState()).toMatchObject({ isAskingConsent: false, problem: 'consentDeclined' });
    expect(speech.startedModes).toEqual([]);
  });

  it('is recorded as a use of its channel', async () => {
    const { privacyStore, getState } = await createOnlineDictation('granted');

    await getState().startListening();

    expect(privacyStore.getState().channelUsage.onlineSpeech).toEqual(expect.any(String));
  });

  it('is not recorded for an on-device session', async () => {
    const { privacyStore, getState } = await createDictation();

    await getState().startListening();

    expect(privacyStore.getState().channelUsage.onlineSpeech).toBeFalsy();
  });
});
