import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '@/db/businessProfile';
import { buildLine, NOW } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';

function renderReturningUser(invoiceOverrides = {}) {
  return renderApp({
    async seed(database) {
      await database.write((session) => updateProfile(session, { name: 'Harbor Plumbing' }, NOW));
      await seedDocument(database, invoiceOverrides);
    },
  });
}

test('a returning user gets from Home to the share sheet in four taps', async () => {
  const { services } = await renderReturningUser();

  await pressButton('Say a job');
  await screen.findByText(/^Listening/);
  act(() =>
    services.speech.emitTranscript('Fix kitchen faucet 2 hours at $85 an hour', 'parts $45'),
  );
  await pressButton('Make draft');
  await pressButton('Preview PDF');
  await pressButton('Share / Export');

  expect(services.pdf.createPdf.mock.calls[0][0].html).toContain('$215.00');
  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('two lines of 0.5 × 10.01 total 10.02 in the list, the editor and the PDF', async () => {
  const line = { quantity: 0.5, rateMinor: 1001 };
  await renderReturningUser({ lines: [buildLine(line), buildLine(line)] });

  await pressButton(/INV-0001.*\$10\.02/);
  expect(await screen.findByLabelText('Total: $10.02')).toBeOnTheScreen();
  await pressButton('Preview PDF');
  expect((await screen.findByLabelText('Document preview')).props.html).toMatch(
    /Total<\/div>[^$]*\$10\.02/,
  );
});
