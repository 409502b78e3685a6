import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Children, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** Chooses an option of a SelectField, through the wheel on iOS and the dialog on Android. */
export async function selectOption(fieldLabel: string, optionLabel: string) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) fireEvent.press(await screen.findByLabelText(fieldLabel));

  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === fieldLabel)!;
  const items = Children.toArray(picker.props.children) as ReactElement<{
    label: string;
    value: string;
  }>[];
  const item = items.find(({ props }) => props.label === optionLabel);
  if (!item) throw new Error(`field "${fieldLabel}" has no option labelled "${optionLabel}"`);
  fireEvent(picker, 'valueChange', item.props.value);

  // The wheel's sheet is nested in the field, so it precedes an outer sheet's Done button.
  if (isWheel) fireEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]!);
}
