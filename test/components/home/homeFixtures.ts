import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { putDocuments } from '@/db/documents/documentRows';
import { clientSnapshotSchema } from '@/domain/client';
import type { Document } from '@/domain/document';
import { buildClient, buildDocument, NOW } from '@/test/support/builders';
import { renderApp } from '@/test/support/renderApp';

function buildClientDocument(name: string, overrides: Parameters<typeof buildDocument>[0]) {
  return buildDocument({
    clientSnapshot: clientSnapshotSchema.parse(buildClient({ name })),
    ...overrides,
  });
}

export const SENT = buildClientDocument('Café Zoë', {
  number: 'INV-0003',
  status: 'sent',
  dueDate: '2027-03-24',
});
export const OVERDUE = buildClientDocument('Northside Dental', {
  number: 'INV-0002',
  status: 'sent',
  issueDate: '2027-02-18',
  dueDate: '2027-03-04',
});
export const PAID = buildClientDocument('Elm Court Bakery', {
  number: 'INV-0001',
  status: 'paid',
  issueDate: '2027-02-08',
});
export const ESTIMATE = buildClientDocument('Riverbend Gym', {
  number: 'EST-0001',
  type: 'estimate',
});
export const DOCUMENTS = [SENT, OVERDUE, PAID, ESTIMATE];

export function renderHome(documents: Document[] = DOCUMENTS, isPro = false) {
  return renderApp({
    isPro,
    seed: (database) => database.write((session) => putDocuments(session, documents)),
  });
}

export function getListedNumbers() {
  return screen
    .queryAllByLabelText(/^Actions for /)
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''))
    .sort();
}

/** Sets the clock to `NOW` and records navigation, for each test of the calling file. */
export function mockClockAndRouter() {
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW, advanceTimers: true });
    // The destinations have their own tests.
    jest.spyOn(router, 'navigate').mockImplementation();
    jest.spyOn(router, 'push').mockImplementation();
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.mocked(router.navigate).mockRestore();
    jest.mocked(router.push).mockRestore();
  });
}
