import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

/** Waits until the button is enabled. A `pressCount` of 2 is a double tap, with no render between. */
export async function pressButton(name: string | RegExp, { pressCount = 1 } = {}): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    times(pressCount, () => fireEvent.press(button));
    // Keeps the promise chain that the press starts, such as a save, inside `act`.
    await setImmediate();
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
