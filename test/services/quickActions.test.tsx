import * as QuickActions from 'expo-quick-actions';

import { createQuickActionService } from '@/services/quickActions/createQuickActionService';

const mockListeners = new Set<(action: { id: string }) => void>();
let mockLaunchAction: { id: string } | undefined;

jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  get initial() {
    return mockLaunchAction;
  },
  setItems: jest.fn(async () => {}),
  addListener(listener) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

const listener = jest.fn();

function emitAction(id: string) {
  mockListeners.forEach((nativeListener) => nativeListener({ id }));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockListeners.clear();
  mockLaunchAction = undefined;
});

it('adds both actions to the app icon', () => {
  createQuickActionService().onNewDocument(listener);
  expect(jest.mocked(QuickActions.setItems).mock.calls[0][0]).toMatchObject([
    { id: 'invoice', title: 'New invoice' },
    { id: 'estimate', title: 'New estimate' },
  ]);
});

it('reports an action that is used while the app runs', () => {
  createQuickActionService().onNewDocument(listener);
  emitAction('estimate');
  expect(listener.mock.calls).toEqual([['estimate']]);
});

it('reports the action that launched the app only once', () => {
  mockLaunchAction = { id: 'invoice' };
  const quickActions = createQuickActionService();
  quickActions.onNewDocument(listener);
  quickActions.onNewDocument(listener);
  expect(listener.mock.calls).toEqual([['invoice']]);
});

it('ignores an unknown action', () => {
  createQuickActionService().onNewDocument(listener);
  emitAction('receipt');
  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const unsubscribe = createQuickActionService().onNewDocument(listener);
  unsubscribe();
  emitAction('invoice');
  expect(listener).not.toHaveBeenCalled();
});
