// Everything that a free user can enter, entered through the screens.
import { screen, waitFor } from '@testing-library/react-native';

import { emitSpeech } from '@/test/support/dictation';
import { fillField, pressButton } from '@/test/support/interactions';
import { navigateTo, type RenderedApp, setAppState } from '@/test/support/renderApp';

export const MARKER_PREFIX = 'zqmarker';

/** Returns a text that is unique to `fieldName`. It has no digits, which the parser would read. */
type MarkerFactory = (fieldName: string) => string;

async function fillForm(createMarker: MarkerFactory, formName: string, labels: string[]) {
  for (const label of labels) {
    const marker = createMarker(`${formName} ${label}`);
    await fillField(label, label === 'Email' ? `${marker}@example.com` : marker);
  }
}

/** Presses the button that saves a form, and waits until the form has closed. */
async function submitForm(buttonName: string) {
  const button = await screen.findByRole('button', { name: buttonName });
  await pressButton(buttonName);
  await waitFor(() => expect(button).not.toBeOnTheScreen());
}

async function enterBusiness(createMarker: MarkerFactory) {
  await navigateTo('/profile');
  await fillForm(createMarker, 'profile', [
    'Business name',
    'Email',
    'Phone',
    'Address',
    'Tax ID',
    'Payment instructions',
  ]);
  await submitForm('Save');
  await navigateTo('/defaults');
  await fillForm(createMarker, 'defaults', ['Terms', 'Invoice prefix', 'Estimate prefix']);
  await submitForm('Save');
}

async function enterClient(createMarker: MarkerFactory) {
  await navigateTo('/clients/new');
  await fillForm(createMarker, 'client', ['Name', 'Email', 'Phone', 'Address', 'Notes']);
  await submitForm('Save client');
}

async function enterLineTermsAndNotes(createMarker: MarkerFactory, formName: string) {
  const sheets = [
    { buttonName: 'Add line', label: 'Description' },
    { buttonName: /^(Payment terms|Terms:)/, label: 'Terms' },
    { buttonName: /^Notes/, label: 'Notes for the client' },
  ];
  for (const { buttonName, label } of sheets) {
    await pressButton(buttonName);
    await fillForm(createMarker, formName, [label]);
    if (label === 'Description') await fillField('Rate', '45');
    await submitForm('Done');
  }
}

async function enterPreset(createMarker: MarkerFactory) {
  await navigateTo('/presets/new');
  await fillForm(createMarker, 'preset', ['Preset name']);
  await enterLineTermsAndNotes(createMarker, 'preset');
  await submitForm('Save');
}

async function dictateAndShareInvoice(createMarker: MarkerFactory, app: RenderedApp) {
  await navigateTo('/capture?listen=1');
  await emitSpeech(app, `Fix ${createMarker('dictation')}, 2 hours at $85`);
  await pressButton('Stop listening');
  await pressButton('Make draft');
  await enterLineTermsAndNotes(createMarker, 'invoice');
  await pressButton(/^Number:/);
  await fillForm(createMarker, 'invoice', ['Number']);
  await submitForm('Done');
  await pressButton(/Choose a client/);
  await pressButton(new RegExp(`^${MARKER_PREFIX}clientname`));
  await pressButton('Preview PDF');
  await pressButton('Share / Export');
  await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(1));
  await pressButton('Mark sent');
  await submitForm('Done');
}

async function exportData({ services }: RenderedApp) {
  await navigateTo('/privacy/export');
  await pressButton('Export everything');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(2));
  await pressButton('Export spreadsheet');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(3));
}

async function leaveUnsavedJob(createMarker: MarkerFactory) {
  await navigateTo('/capture');
  await fillForm(createMarker, 'unsaved', ['Job description']);
  await setAppState('background');
  await setAppState('active');
}

/** Returns the marker of every field. */
export async function completeFreeUserJourney(app: RenderedApp) {
  const markers: string[] = [];
  function createMarker(fieldName: string) {
    const marker = MARKER_PREFIX + fieldName.replaceAll(' ', '').toLowerCase();
    markers.push(marker);
    return marker;
  }

  await enterBusiness(createMarker);
  await enterClient(createMarker);
  await enterPreset(createMarker);
  await dictateAndShareInvoice(createMarker, app);
  await exportData(app);
  await leaveUnsavedJob(createMarker);
  return markers;
}
