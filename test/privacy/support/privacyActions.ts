import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { getCurrentRuntime } from '@/test/support/renderApp';

export const DELETION_CONFIRMATION = 'All your data was deleted from this phone';

export async function toggleSwitch(name: string) {
  const toggle = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(toggle));
}

/** Starts on the Privacy screen. */
export async function confirmDeletion() {
  await pressButton('Delete all local data');
  await pressButton('Delete everything');
}

/** Returns the runtime that starts after the deletion. */
export async function waitForDeletion() {
  await screen.findByText(DELETION_CONFIRMATION);
  return getCurrentRuntime();
}

/** Call before the app starts: the default handler of React Native throws the error again. */
export function mockDefaultErrorHandler() {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  return defaultHandler;
}

export async function throwUncaughtError(error: Error) {
  await act(async () => ErrorUtils.getGlobalHandler()(error, true));
}
