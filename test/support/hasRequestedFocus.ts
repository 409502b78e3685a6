import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

/** Whether the input named `label` has the native `autoFocus` prop or received a `focus` call. */
export function hasRequestedFocus(label: string): boolean {
  const focusedInputs: TextInput[] = jest.mocked(TextInput.prototype.focus).mock.contexts;
  return (
    screen.getByLabelText(label).props.autoFocus ||
    focusedInputs.some((input) => input.props['aria-label'] === label)
  );
}
