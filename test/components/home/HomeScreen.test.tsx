import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { LIST_PAGE_SIZE } from '@/domain/limits';
import { buildDocument } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';

import {
  DOCUMENTS,
  ESTIMATE,
  getListedNumbers,
  mockClockAndRouter,
  OVERDUE,
  PAID,
  renderHome,
  SENT,
} from './homeFixtures';

const SEARCH_LABEL = 'Search by client or number';

mockClockAndRouter();

describe('with no documents', () => {
  test.each([
    ['New Invoice', 'invoice'],
    ['New Estimate', 'estimate'],
  ])('%s opens Capture for that type', async (buttonName, type) => {
    await renderApp();

    await pressButton(buttonName);

    expect(router.navigate).toHaveBeenCalledWith({ pathname: '/capture', params: { type } });
  });

  test('the first save replaces the empty state with the list', async () => {
    const { database } = await renderApp();
    await screen.findByRole('heading', { name: 'No documents yet' });

    await act(() => seedDocument(database));

    await waitFor(() => expect(getListedNumbers()).toEqual(['INV-0001']));
  });
});

describe('list', () => {
  test('a row has the client, number, due date, total and status, and opens its document', async () => {
    await renderHome();

    await pressButton('Northside Dental, INV-0002 · Due Mar 4, $100.00, Overdue');

    expect(router.navigate).toHaveBeenCalledWith(`/documents/${OVERDUE.id}`);
  });

  test('each issue month has a heading', async () => {
    await renderHome();

    const headings = await screen.findAllByRole('heading', { name: /2027$/ });

    expect(headings.map(({ props }) => props.children)).toEqual(['March 2027', 'February 2027']);
  });

  test('the Estimates segment lists only estimates', async () => {
    await renderHome();

    fireEvent.press(await screen.findByRole('radio', { name: 'Estimates' }));

    await waitFor(() => expect(getListedNumbers()).toEqual(['EST-0001']));
  });

  test('a segment with no documents says so', async () => {
    await renderHome([SENT]);

    fireEvent.press(await screen.findByRole('radio', { name: 'Estimates' }));

    expect(await screen.findByRole('heading', { name: 'No estimates yet' })).toBeOnTheScreen();
  });

  test('a user with only estimates starts on that segment', async () => {
    await renderHome([ESTIMATE]);

    expect(await screen.findByRole('radio', { name: 'Estimates' })).toBeChecked();
  });

  test('a newly saved document is listed, whatever the filter was', async () => {
    const { database } = await renderHome([SENT]);
    await fillField(SEARCH_LABEL, 'cafe');

    await act(() => seedDocument(database, { type: 'estimate' }));

    await waitFor(() => expect(getListedNumbers()).toEqual(['EST-0001']));
  });

  test('search ignores case and accents', async () => {
    await renderHome();

    await fillField(SEARCH_LABEL, 'CAFE zoe');

    await waitFor(() => expect(getListedNumbers()).toEqual(['INV-0003']));
  });

  test('a search with no match can continue in the other segment', async () => {
    await renderHome();
    await fillField(SEARCH_LABEL, 'gym');

    await pressButton('Search estimates instead');

    await waitFor(() => expect(getListedNumbers()).toEqual(['EST-0001']));
  });

  test('scrolling to the end loads the next page', async () => {
    const firstPage = Array.from({ length: LIST_PAGE_SIZE }, (_, index) =>
      buildDocument({ number: `INV-1${index}` }),
    );
    await renderHome([...firstPage, PAID]);
    const searchField = await screen.findByLabelText(SEARCH_LABEL);
    await screen.findByRole('heading', { name: 'March 2027' });

    fireEvent.scroll(searchField, {
      nativeEvent: { contentOffset: { x: 0, y: (LIST_PAGE_SIZE - 8) * 64 } },
    });

    await waitFor(() => expect(getListedNumbers()).toContain(PAID.number));
  });

  test('a conflict copy is marked', async () => {
    await renderHome([SENT, buildDocument({ number: 'INV-0003 (conflict)' })]);

    expect(await screen.findAllByText('Conflict copy')).toHaveLength(1);
  });
});

describe('balances', () => {
  test.each([
    ['Unpaid, $200.00', ['INV-0002', 'INV-0003']],
    ['Overdue, $100.00', ['INV-0002']],
  ])('"%s" filters the list to the invoices in that total', async (name, expectedNumbers) => {
    await renderHome();

    await pressButton(name);

    await waitFor(() => expect(getListedNumbers()).toEqual(expectedNumbers));
  });

  test('Show all removes the filter', async () => {
    await renderHome();
    await pressButton('Overdue, $100.00');
    await waitFor(() => expect(getListedNumbers()).toHaveLength(1));

    await pressButton('Show all');

    await waitFor(() => expect(getListedNumbers()).toHaveLength(3));
  });

  test('each currency has its own total and filter', async () => {
    await renderHome([
      SENT,
      buildDocument({ number: 'INV-0009', status: 'sent', currency: 'EUR' }),
    ]);

    await pressButton('Unpaid in EUR, €100.00');

    await waitFor(() => expect(getListedNumbers()).toEqual(['INV-0009']));
  });
});

describe('quota', () => {
  test('the badge resets when the month changes while the app is open', async () => {
    await renderApp({ seed: (database) => seedDocument(database) });
    await screen.findByText('2 of 3 left this month');

    jest.setSystemTime(new Date(2027, 3, 1));
    await setAppState('active');

    expect(await screen.findByText('3 of 3 left this month')).toBeOnTheScreen();
  });

  test('Go Pro opens Upgrade', async () => {
    await renderHome();

    await pressButton('Go Pro');

    expect(router.navigate).toHaveBeenCalledWith('/upgrade');
  });

  test('a Pro user sees no quota', async () => {
    await renderHome(DOCUMENTS, true);

    expect(await screen.findByText('Pro · Unlimited invoices')).toBeOnTheScreen();
    expect(screen.queryByText(/left this month/)).not.toBeOnTheScreen();
  });
});
