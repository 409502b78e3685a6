import { screen } from '@testing-library/react-native';

import { listUnsavedDrafts } from '@/db/unsavedDrafts';
import { emitSpeech } from '@/test/support/dictation';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const JOB_TEXT = 'Fix kitchen faucet, 2 hours at $85/hr, parts $45';

it('acceptance check 1: a dictated job becomes a labor line and a material line', async () => {
  const app = await renderApp();

  await pressButton('Say a job');
  await emitSpeech(app, JOB_TEXT);
  await pressButton('Make draft');

  expect(await screen.findByLabelText('Subtotal: $215.00')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Fix kitchen faucet, 2 hr × $85.00, $170.00' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Parts, 1 × $45.00, $45.00' })).toBeOnTheScreen();
  expect(await app.database.read(listUnsavedDrafts)).toMatchObject([
    { content: { input: { lines: [{ kind: 'labor' }, { kind: 'material' }] } } },
  ]);
});

it('acceptance check 2: without permission, the mic links to Settings and typing makes a draft', async () => {
  const { services } = await renderApp();
  services.speech.isPermissionGranted = false;

  await pressButton('New Invoice');
  await pressButton('Start listening');
  expect(await screen.findByText('Voice needs microphone access')).toBeOnTheScreen();

  await pressButton('Open Settings');
  expect(services.speech.settingsOpenCount).toBe(1);

  await fillField('Job description', JOB_TEXT);
  await pressButton('Make draft');
  expect(await screen.findByLabelText('Subtotal: $215.00')).toBeOnTheScreen();
});
