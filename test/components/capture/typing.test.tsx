import { screen, userEvent, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { updateProfile } from '@/db/businessProfile';
import type { Database } from '@/db/database';
import { listUnsavedDrafts } from '@/db/unsavedDrafts';
import { buildLine, NOW } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { navigateTo, relaunchApp, renderApp, setAppState } from '@/test/support/renderApp';
import { seedClient, seedDocument } from '@/test/support/testDatabase';

async function renderTypedJob(text: string, seed?: (database: Database) => Promise<unknown>) {
  const app = await renderApp({ route: '/capture', seed });
  await fillField('Job description', text);
  return app;
}

describe('the draft so far', () => {
  it('includes the default tax in its total', async () => {
    await renderTypedJob('parts $100', (database) =>
      database.write((session) => updateProfile(session, { defaultTaxRate: 8 }, NOW)),
    );

    expect(await screen.findByText('$108.00 with tax')).toBeOnTheScreen();
  });

  it('shows the saved client that the text names', async () => {
    await renderTypedJob('invoice maple street cafe parts $45', seedClient);

    expect(await screen.findByText('Maple Street Cafe')).toBeOnTheScreen();
  });

  it('marks an unknown client as new', async () => {
    await renderTypedJob('Invoice for Ana Ruiz, parts $45');

    expect(await screen.findByText('Ana Ruiz · New')).toBeOnTheScreen();
  });

  it('prices a line from an earlier invoice', async () => {
    await renderTypedJob('a wax ring', (database) =>
      seedDocument(database, { lines: [buildLine({ description: 'Wax ring', rateMinor: 1_200 })] }),
    );

    expect(await screen.findByText(/1 × \$12.00\s+Your last price/)).toBeOnTheScreen();
  });
});

describe('the document type', () => {
  it('follows the text', async () => {
    await renderTypedJob('Quote parts $45');

    await pressButton('Make draft');

    expect(await screen.findByRole('heading', { name: 'New estimate' })).toBeOnTheScreen();
  });

  it('follows the user’s selection over the text', async () => {
    await renderTypedJob('Quote parts $45');

    await userEvent.press(screen.getByRole('radio', { name: 'Invoice' }));
    await pressButton('Make draft');

    expect(await screen.findByRole('heading', { name: 'New invoice' })).toBeOnTheScreen();
  });

  it('comes from the route for a blank document', async () => {
    await renderApp({ route: '/capture?type=estimate' });

    await pressButton('Start with a blank estimate');

    expect(await screen.findByRole('heading', { name: 'New estimate' })).toBeOnTheScreen();
  });
});

describe('unsaved text', () => {
  it('is stored when the app goes to the background', async () => {
    const { database } = await renderTypedJob('parts $45');

    await setAppState('background');

    expect(await database.read(listUnsavedDrafts)).toMatchObject([
      { content: { text: 'parts $45' } },
    ]);
  });

  it('can be resumed from Home at the next launch', async () => {
    await relaunchApp(await renderTypedJob('parts $45'));

    await pressButton(/^Resume: .*parts \$45/);

    expect(await screen.findByLabelText('Job description')).toHaveDisplayValue('parts $45');
  });

  it('is not overwritten by a new capture', async () => {
    await renderTypedJob('parts $45');
    await pressButton('Close');
    await pressButton('Keep for later');
    await screen.findByRole('button', { name: /^Resume: / });

    await navigateTo('/capture');
    await fillField('Job description', 'mow lawn $60');
    await pressButton('Close');
    await pressButton('Keep for later');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Resume: / })).toHaveLength(2),
    );
  });

  it('is deleted when the user discards it', async () => {
    const { database } = await renderTypedJob('parts $45');
    await setAppState('background');

    await pressButton('Close');
    await pressButton('Discard');
    await screen.findByRole('tab', { name: 'Home' });

    expect(await database.read(listUnsavedDrafts)).toEqual([]);
  });
});

it('fills in an example when it is pressed', async () => {
  await renderApp({ route: '/capture' });

  await pressButton(/Replaced 3 outlets/);

  expect(await screen.findByText('$185.00')).toBeOnTheScreen();
});

it('keeps a text that is too long and names the limit', async () => {
  const text = 'a'.repeat(20_001);
  await renderTypedJob(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 20,000 characters/);
  expect(screen.getByLabelText('Job description')).toHaveDisplayValue(text);
  expect(screen.getByRole('button', { name: 'Make draft' })).toBeDisabled();
});

it('says that no invoices are left, for an invoice only', async () => {
  await renderApp({
    route: '/capture',
    seed: (database) => Promise.all(times(3, () => seedDocument(database, {}, new Date()))),
  });
  expect(await screen.findByText('No free invoices left this month')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: 'Estimate' }));

  expect(screen.queryByText('No free invoices left this month')).not.toBeOnTheScreen();
});
