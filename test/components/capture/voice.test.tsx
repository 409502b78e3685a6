import { act, screen, waitFor } from '@testing-library/react-native';

import { emitSpeech } from '@/test/support/dictation';
import { hasRequestedFocus } from '@/test/support/hasRequestedFocus';
import { fillField, pressButton } from '@/test/support/interactions';
import { navigateTo, relaunchApp, renderApp, setAppState } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

const ONLINE = { capability: { mode: 'online', canDownloadLanguage: false } };
const DOCUMENT_ID = '3b1f7c52-6a0e-4d8b-9c41-52e7a0d9f316';

function renderListeningCapture(speechState: object = {}) {
  const services = createTestServices();
  Object.assign(services.speech, speechState);
  return renderApp({ services, route: '/capture?listen=1' });
}

describe('listening', () => {
  it('shows the transcript and the draft as the words arrive', async () => {
    const app = await renderListeningCapture();

    await emitSpeech(app, 'trip charge $65', 'parts $45');

    expect(screen.getByText('trip charge $65 parts $45')).toBeOnTheScreen();
    expect(await screen.findByText('$110.00')).toBeOnTheScreen();
  });

  it('includes the words that arrive after Make draft is pressed', async () => {
    const app = await renderApp({ route: '/capture' });
    const { speech } = app.services;
    const startListening = speech.startListening.bind(speech);
    jest.spyOn(speech, 'startListening').mockImplementation((mode, listener) => {
      startListening(mode, listener);
      return { stop: jest.fn() };
    });
    await pressButton('Start listening');
    await emitSpeech(app, 'trip charge $65', 'parts');

    await pressButton('Make draft');
    await emitSpeech(app, 'trip charge $65', 'parts $45');
    await act(async () => speech.endSession('stopped'));

    expect(await screen.findByLabelText('Subtotal: $110.00')).toBeOnTheScreen();
  });

  it('makes no draft when nothing was heard', async () => {
    await renderListeningCapture();

    await pressButton('Make draft');

    expect(await screen.findByText('Nothing was heard')).toBeOnTheScreen();
  });

  it('switches to typing, without a notice, when the empty transcript is pressed', async () => {
    await renderListeningCapture();

    await pressButton(/^What did you do/);

    await waitFor(() => expect(hasRequestedFocus('Job description')).toBe(true));
    expect(screen.queryByText('Nothing was heard')).not.toBeOnTheScreen();
  });

  it('leaves the words editable after an interruption', async () => {
    const app = await renderListeningCapture();
    await emitSpeech(app, 'two hours', 'at $85');

    await act(async () => app.services.speech.endSession('interrupted'));

    expect(screen.getByText('Listening was interrupted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Job description')).toHaveDisplayValue('two hours at $85');
  });

  it('turns the microphone off while it asks about leaving', async () => {
    const app = await renderListeningCapture();
    await emitSpeech(app, 'parts $45');

    await pressButton('Close');

    expect(await screen.findByText('Keep this job for later?')).toBeOnTheScreen();
    expect(app.services.speech.isListening).toBe(false);
  });
});

describe('access', () => {
  it('says that the voice stays on the phone during on-device recognition', async () => {
    await renderListeningCapture();

    expect(await screen.findByText(/stays on this phone/)).toBeOnTheScreen();
  });

  it('listens online after consent, without that promise', async () => {
    const { services } = await renderListeningCapture(ONLINE);

    await pressButton('Allow and listen');
    await screen.findByRole('button', { name: 'Stop listening' });

    expect(services.speech.startedModes).toEqual(['online']);
    expect(screen.queryByText(/stays on this phone/)).not.toBeOnTheScreen();
  });

  it('remembers a refusal at the next launch', async () => {
    const app = await renderListeningCapture(ONLINE);
    await pressButton('No, I’ll type');

    await relaunchApp(app);
    await navigateTo('/capture?listen=1');

    expect(await screen.findByText('Voice needs online recognition')).toBeOnTheScreen();
    expect(app.services.speech.startedModes).toEqual([]);
  });

  it('offers typing on a phone without a recognizer', async () => {
    await renderListeningCapture({ capability: { mode: null, canDownloadLanguage: false } });

    expect(await screen.findByText('Voice isn’t available right now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Job description')).toBeEnabled();
  });

  it('removes the permission notice on return from Settings', async () => {
    const { services } = await renderListeningCapture({ isPermissionGranted: false });
    await screen.findByText('Voice needs microphone access');

    services.speech.isPermissionGranted = true;
    await setAppState('active');

    expect(screen.queryByText('Voice needs microphone access')).not.toBeOnTheScreen();
  });
});

describe('Dictate in the editor', () => {
  async function openDictateSheet() {
    const app = await renderApp({
      route: `/documents/${DOCUMENT_ID}`,
      seed: (database) => seedDocument(database, { id: DOCUMENT_ID, type: 'estimate' }),
    });
    await pressButton('Dictate');
    return app;
  }

  it('adds spoken lines to the document and keeps its type', async () => {
    const app = await openDictateSheet();

    await emitSpeech(app, 'invoice for parts $45');
    await pressButton('Add to estimate');

    expect(await screen.findByLabelText('Subtotal: $145.00')).toBeOnTheScreen();
  });

  it('starts empty after its text was discarded', async () => {
    await openDictateSheet();
    await pressButton('Stop listening');
    await fillField('Job description', 'parts $45');

    await pressButton('Close sheet');
    await pressButton('Discard');
    await pressButton('Dictate');
    await pressButton('Stop listening');

    expect(screen.getByLabelText('Job description')).toHaveDisplayValue('');
  });
});
