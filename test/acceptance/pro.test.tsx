import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '@/db/businessProfile';
import sampleLogo from '@/dev/sampleData/sampleLogo.json';
import { createRecordId } from '@/domain/record';
import { buildLine } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { navigateTo, renderApp, setAppState } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

const LOGO_DATA_URI = `data:image/png;base64,${sampleLogo.base64}`;
const GREEN = '#1e7040';

/** Chooses a logo and a color as a Pro user, then opens an invoice in the editor. */
async function openBrandedInvoice() {
  const id = createRecordId();
  const app = await renderApp({
    isPro: true,
    route: '/branding',
    seed: async (database) => {
      await database.write((session) =>
        updateProfile(session, { name: 'Harbor Plumbing' }, new Date()),
      );
      await seedDocument(database, {
        id,
        lines: [buildLine({ quantity: 2, rateMinor: 8_500 })],
        taxRate: 8,
      });
    },
  });
  app.services.logoPicker.pickLogo.mockResolvedValue(sampleLogo.base64);
  fireEvent.press(await screen.findByRole('radio', { name: 'Green' }));
  await pressButton('Choose a logo');
  await screen.findByText('Logo saved');
  await navigateTo(`/documents/${id}`);
  return app;
}

function getPreviewHtml(): string {
  return screen.getByLabelText('Document preview').props.html;
}

async function openPreviewAndLapse() {
  const app = await openBrandedInvoice();
  await pressButton('Preview PDF');
  await waitFor(() => expect(getPreviewHtml()).toContain(LOGO_DATA_URI));
  app.services.billing.expireSubscription();
  await setAppState('active');
  await waitFor(() => expect(getPreviewHtml()).not.toContain(LOGO_DATA_URI));
  return app;
}

test('acceptance check 9: the shared PDF has the logo and the totals of the editor', async () => {
  const { services } = await openBrandedInvoice();
  await screen.findByLabelText('Subtotal: $170.00');
  await screen.findByLabelText('Tax (8%): $13.60');
  await screen.findByLabelText('Total: $183.60');

  await pressButton('Preview PDF');
  await pressButton('Share / Export');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
  const [sharedFile] = services.sharing.shareFile.mock.lastCall!;
  const printedHtml = readFileSync(sharedFile.uri, 'utf8');
  const printedText = printedHtml.replace(/(\s*<[^>]+>\s*)+/g, ' ');
  expect(sharedFile.mimeType).toBe('application/pdf');
  expect(printedHtml).toContain(LOGO_DATA_URI);
  expect(printedText).toContain('Subtotal $170.00 Tax (8%) $13.60 Total $183.60');
});

test('acceptance check 11: a restore after a reinstall brings back Pro and no documents', async () => {
  const firstInstall = await renderApp({ isPro: true, seed: (database) => seedDocument(database) });
  await screen.findByText(/INV-0001/);
  await screen.unmountAsync();
  const { billing } = firstInstall.services;
  // The launch check would otherwise find the subscription before the restore does.
  billing.outcome = 'offline';
  await renderApp({ services: { ...createTestServices(), billing }, route: '/settings' });
  await screen.findByText('Upgrade to Pro');
  billing.outcome = 'succeeded';

  await pressButton(/Restore purchase/);

  expect(
    await screen.findByText(/Documents from an earlier install don’t come back/),
  ).toBeOnTheScreen();
  await pressButton('OK');
  expect(await screen.findByText('Saybill Pro')).toBeVisible();
  await navigateTo('/');
  expect(await screen.findByText('No documents yet')).toBeVisible();
});

test('a lapse removes the branding from the PDF', async () => {
  await openPreviewAndLapse();

  expect(getPreviewHtml()).not.toContain('<img');
  expect(getPreviewHtml()).not.toContain(GREEN);
});

test('a renewal brings the branding back', async () => {
  const { services } = await openPreviewAndLapse();

  services.billing.activateSubscription();
  await setAppState('active');

  await waitFor(() => expect(getPreviewHtml()).toContain(LOGO_DATA_URI));
  expect(getPreviewHtml()).toContain(GREEN);
});
