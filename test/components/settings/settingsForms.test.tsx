import { screen, waitFor } from '@testing-library/react-native';

import { getProfile } from '@/db/businessProfile';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';

async function saveForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
}

describe('business profile', () => {
  test('saves every field', async () => {
    const { database } = await renderApp({ route: '/profile' });

    await fillField('Business name', ' Harbor Plumbing ');
    await fillField('Email', 'office@example.com');
    await fillField('Phone', '(503) 555-0142');
    await fillField('Address', '120 Example Ave\nPortland');
    await fillField('Tax ID', '00-0000000');
    await fillField('Payment instructions', 'Check or bank transfer');
    await saveForm();

    expect(await database.read(getProfile)).toMatchObject({
      name: 'Harbor Plumbing',
      email: 'office@example.com',
      phone: '(503) 555-0142',
      address: '120 Example Ave\nPortland',
      taxId: '00-0000000',
      paymentInstructions: 'Check or bank transfer',
    });
  });

  test('keeps an invalid email beside its error', async () => {
    await renderApp({ route: '/profile' });

    await fillField('Email', 'office@harbor');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter an email like name@example.com',
    );
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('office@harbor');
  });

  test('keeps the text when the save fails', async () => {
    const { database } = await renderApp({ route: '/profile' });
    jest.spyOn(database, 'write').mockRejectedValue(new Error('disk full'));

    await fillField('Business name', 'Harbor Plumbing');
    await pressButton('Save');

    await screen.findByText('Could not save, try again');
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Harbor Plumbing');
  });

  test('offers to save changes on Back', async () => {
    await renderApp({ route: '/settings' });
    await pressButton(/Business profile/);
    await fillField('Business name', 'Harbor Plumbing');

    await pressButton('Back');
    await pressButton('Save changes');

    expect(await screen.findByRole('button', { name: /Harbor Plumbing/ })).toBeVisible();
  });
});

describe('defaults and numbering', () => {
  test('Settings summarizes the saved defaults', async () => {
    await renderApp({ route: '/settings' });
    await pressButton(/Defaults and numbering/);

    await fillField('Tax rate', '8.25');
    await fillField('Days to pay', '30');
    await saveForm();

    expect(await screen.findByText('USD · 8.25% tax · Net 30')).toBeVisible();
  });

  test('saves a currency found by search', async () => {
    const { database } = await renderApp({ route: '/defaults' });

    await pressButton('Currency');
    await fillField('Search by name or code', 'yen');
    await pressButton(/Japanese Yen/);
    await screen.findByText('JPY · Japanese Yen');
    await saveForm();

    expect(await database.read(getProfile)).toMatchObject({ currency: 'JPY' });
  });

  test('the terms follow the days to pay', async () => {
    await renderApp({ route: '/defaults' });
    await fillField('Terms', 'Net 14. Late fees apply.');

    await fillField('Days to pay', '');
    await fillField('Days to pay', '45');

    expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Net 45. Late fees apply.');
  });

  test('the days to pay follow the terms', async () => {
    await renderApp({ route: '/defaults' });

    await fillField('Terms', 'Payment is due within 3 weeks');

    expect(screen.getByLabelText('Days to pay')).toHaveDisplayValue('21');
    expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Payment is due within 3 weeks');
  });

  test('terms that state a period clear the error of the days to pay', async () => {
    await renderApp({ route: '/defaults' });
    await fillField('Days to pay', '');
    await pressButton('Save');
    await screen.findByRole('alert');

    await fillField('Terms', 'Net 30');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the example follows the prefix and the next number', async () => {
    await renderApp({ route: '/defaults' });

    await fillField('Estimate prefix', 'Q/');
    await fillField('Next estimate number', '120');

    expect(screen.getByText('Your next estimate is Q/0120')).toBeVisible();
  });

  test('the example says when the number is in use', async () => {
    await renderApp({ route: '/defaults', seed: (database) => seedDocument(database) });

    await fillField('Next invoice number', '1');

    expect(await screen.findByText(/INV-0001 is taken/)).toBeVisible();
  });

  test('saving keeps a sequence that advanced while the form was open', async () => {
    const { database } = await renderApp({ route: '/defaults' });
    await fillField('Tax rate', '8');
    await seedDocument(database);
    await screen.findByText(/INV-0001 is taken/);

    await saveForm();

    expect(await database.read(getProfile)).toMatchObject({ defaultTaxRate: 8, nextInvoiceSeq: 2 });
  });

  test('the user can lower a sequence', async () => {
    const { database } = await renderApp({
      route: '/defaults',
      seed: (seededDatabase) => seedDocument(seededDatabase, { number: 'INV-0500' }),
    });

    await fillField('Next invoice number', '10');
    await saveForm();

    expect(await database.read(getProfile)).toMatchObject({ nextInvoiceSeq: 10 });
  });
});
