import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { listPresets, putPresets } from '@/db/presets';
import type { Preset } from '@/domain/preset';
import { buildPreset } from '@/test/support/builders';
import { renderDraftEditor } from '@/test/support/editor';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

function createPresetSeed(...presets: Preset[]) {
  return (database: Database) => database.write((session) => putPresets(session, presets));
}

function renderPresetsTab(...presets: Preset[]) {
  return renderApp({ route: '/presets', seed: createPresetSeed(...presets) });
}

describe('Presets tab', () => {
  test('a new preset is saved with its lines and terms', async () => {
    const { database } = await renderPresetsTab();

    await pressButton('New preset');
    await fillField('Preset name', 'Weekly clean');
    await pressButton('Add line');
    await fillField('Description', 'Office cleaning');
    await fillField('Rate', '120');
    await pressButton('Done');
    await pressButton(/^Payment terms/);
    await fillField('Terms', 'Net 7');
    await pressButton('Done');
    await pressButton('Save');

    expect(await screen.findByText('1 line · Office cleaning')).toBeOnTheScreen();
    expect(await database.read(listPresets)).toMatchObject([
      { name: 'Weekly clean', terms: 'Net 7', lines: [{ rateMinor: 12_000 }] },
    ]);
  });

  test('a preset needs a name', async () => {
    await renderApp({ route: '/presets/new' });

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name for this preset');
  });

  test('the list shows an edit after a double tap on Save', async () => {
    await renderPresetsTab(buildPreset());
    await pressButton(/^Faucet repair/);
    await fillField('Preset name', 'Faucet swap');

    await pressButton('Save', { pressCount: 2 });

    expect(await screen.findByRole('button', { name: /^Faucet swap/ })).toBeOnTheScreen();
  });

  test('leaving with an edited line asks first', async () => {
    await renderPresetsTab(buildPreset());
    await pressButton(/^Faucet repair/);
    await pressButton(/^Fix kitchen faucet/);
    await fillField('Rate', '110');
    await pressButton('Done');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
  });

  test('deleting the last preset shows the empty state', async () => {
    await renderPresetsTab(buildPreset());
    await pressButton(/^Faucet repair/);

    await pressButton('Delete');
    await pressButton('Delete preset');

    expect(await screen.findByRole('heading', { name: 'No presets yet' })).toBeOnTheScreen();
  });

  test('a search with no match says so', async () => {
    await renderPresetsTab(buildPreset());

    await fillField('Search presets', 'roof');

    expect(await screen.findByRole('heading', { name: 'No matching presets' })).toBeOnTheScreen();
  });
});

describe('in the editor', () => {
  test('a preset appends its lines', async () => {
    await renderDraftEditor({}, { seed: createPresetSeed(buildPreset()) });

    await pressButton('Preset');
    await pressButton(/^Faucet repair/);

    expect(screen.getByLabelText('Total: $200.00')).toBeOnTheScreen();
  });

  test('Save as preset stores the lines, terms and notes', async () => {
    const { database } = await renderDraftEditor({ notes: 'One-year warranty' });

    await pressButton('More');
    await pressButton('Save as preset');
    await fillField('Preset name', 'Faucet repair');
    await pressButton('Save preset');

    await screen.findByText('Preset saved');
    expect(await database.read(listPresets)).toMatchObject([
      {
        name: 'Faucet repair',
        lines: buildPreset().lines,
        terms: 'Net 14',
        notes: 'One-year warranty',
      },
    ]);
  });
});
