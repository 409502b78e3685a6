import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '@/db/businessProfile';
import { createRecordId } from '@/domain/record';
import { buildLine, NOW } from '@/test/support/builders';
import { renderSavedEditor } from '@/test/support/editor';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { readDocument, seedDocument } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

const DOCUMENT_ID = createRecordId();

async function renderPreview({ businessName = 'Harbor Plumbing', services, ...overrides } = {}) {
  const app = await renderApp({
    services,
    route: `/documents/${DOCUMENT_ID}/preview`,
    async seed(database) {
      await database.write((session) => updateProfile(session, { name: businessName }, NOW));
      await seedDocument(database, {
        id: DOCUMENT_ID,
        newClientName: 'Maple Street Cafe',
        ...overrides,
      });
    },
  });
  fireEvent(await waitFor(getViewer), 'load');
  return app;
}

function getViewer() {
  return screen.getByLabelText('Document preview', { includeHiddenElements: true });
}

test('the shared PDF is named after the document and its client', async () => {
  const { services } = await renderPreview();
  await pressButton('Share / Export');
  expect(services.sharing.shareFile.mock.calls).toMatchObject([
    [
      {
        mimeType: 'application/pdf',
        uri: expect.stringMatching(/Invoice INV-0001 Maple Street Cafe\.pdf$/),
      },
    ],
  ]);
});

test('the PDF is made from the previewed HTML', async () => {
  const { services } = await renderPreview();
  await pressButton('Share / Export');
  expect(services.pdf.createPdf.mock.calls[0][0].html).toBe(getViewer().props.html);
});

test('Print uses the paper size of the phone’s region', async () => {
  const services = createTestServices();
  services.device.regionCode = 'GB';
  await renderPreview({ services });
  await pressButton('Print');
  expect(services.pdf.printPdf.mock.calls[0][0].paperSize).toBe('a4');
});

test('sharing leaves the document a draft', async () => {
  const { database } = await renderPreview();
  await pressButton('Share / Export');
  expect((await readDocument(database, DOCUMENT_ID)).status).toBe('draft');
});

test('Mark sent changes the status', async () => {
  const { database } = await renderPreview();
  await pressButton('Mark sent');
  await screen.findByRole('button', { name: 'Done' });
  expect((await readDocument(database, DOCUMENT_ID)).status).toBe('sent');
});

test('Done returns to the screen that opened the document', async () => {
  await renderSavedEditor({ status: 'sent' }, { route: '/clients' });
  await pressButton('Preview PDF');
  await pressButton('Not now');
  await pressButton('Done');
  expect(await screen.findByRole('heading', { name: 'Clients' })).toBeOnTheScreen();
});

test('a render failure shows an error and shares nothing', async () => {
  const { services } = await renderPreview();
  services.pdf.createPdf.mockRejectedValueOnce(new Error('render failed'));
  await pressButton('Share / Export');
  expect(await screen.findByText('Could not create PDF, try again')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('a page that fails to load can be loaded again', async () => {
  await renderPreview();
  fireEvent(getViewer(), 'error');
  await pressButton('Try again');
  expect(getViewer()).toBeOnTheScreen();
});

test('the first preview asks for the business name and prints it', async () => {
  await renderPreview({ businessName: '' });
  await fillField('Business name', 'Summit Electric');
  await pressButton('Continue');
  await waitFor(() => expect(getViewer().props.html).toContain('Summit Electric'));
});

test.each([
  ['1 line still to check', { lines: [buildLine({ needsReview: true })] }],
  ['No client yet', { newClientName: null }],
  ['The total is zero', { lines: [] }],
])('the warning "%s" does not block export', async (expectedWarning, overrides) => {
  const { services } = await renderPreview(overrides);
  await pressButton('Share / Export');
  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('the warning leads to the line that needs a check', async () => {
  await renderPreview({ lines: [buildLine({ needsReview: true, reviewReason: 'missingPrice' })] });
  await pressButton('Check now');
  expect(await screen.findByRole('heading', { name: 'Check this line' })).toBeOnTheScreen();
});
