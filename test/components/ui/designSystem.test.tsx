import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createContext, use } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ToastProvider } from '@/components/ui/ToastProvider';
import type { ToastOptions } from '@/components/ui/toastStore';
import { SHEET_TRANSITION_MS } from '@/components/ui/useSheetMotion';
import { hasRequestedFocus } from '@/test/support/hasRequestedFocus';
import { selectOption } from '@/test/support/selectOption';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function getLastAnnouncement() {
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return jest.mocked(announce).mock.lastCall?.[0];
}

function buildSheet(overrides: Partial<SheetProps> = {}) {
  return <Sheet visible title="Edit line" onClose={jest.fn()} {...overrides} />;
}

function ToastButton(options: ToastOptions) {
  return <Button label="Show toast" onPress={() => showToast('Line deleted', options)} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe('controls', () => {
  test.each(['loading', 'disabled'])('a %s Button ignores presses', (state) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...{ [state]: true }} />);

    pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('pressing a SwitchRow inverts its value', () => {
    const onValueChange = jest.fn();
    render(<SwitchRow title="Taxable" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Taxable', checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });

  test('the error of a TextField replaces its hint', () => {
    render(<TextField label="Qty" hint="Up to 3 decimals" error="Enter a quantity above 0" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a quantity above 0');
    expect(screen.queryByText('Up to 3 decimals')).not.toBeOnTheScreen();
  });

  test('on Android, a TextField with autoFocus waits for its sheet to open', () => {
    render(<TextField label="Rate" autoFocus />);

    advanceTime(SHEET_TRANSITION_MS);

    expect(hasRequestedFocus('Rate')).toBe(Platform.OS !== 'android');
  });

  test('a TextField with autoFocus requests focus', () => {
    render(<TextField label="Rate" autoFocus />);

    act(() => jest.runOnlyPendingTimers());

    expect(hasRequestedFocus('Rate')).toBe(true);
  });

  test('Clear search empties a SearchField', () => {
    const onChangeText = jest.fn();
    render(<SearchField label="Search clients" value="maple" onChangeText={onChangeText} />);

    pressButton('Clear search');

    expect(onChangeText).toHaveBeenCalledWith('');
  });

  test('a SelectField reports the value of the chosen option', async () => {
    const onChange = jest.fn();
    const options = [
      { value: 'labor', label: 'Labor' },
      { value: 'material', label: 'Material' },
    ];
    render(<SelectField label="Kind" options={options} value="labor" onChange={onChange} />);

    await selectOption('Kind', 'Material');

    expect(onChange).toHaveBeenCalledWith('material');
  });
});

describe('Sheet', () => {
  test('a press on the backdrop asks to close it', () => {
    const onClose = jest.fn();
    render(buildSheet({ onClose }));

    pressButton('Close sheet');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a VoiceOver double tap on the backdrop asks to close it', () => {
    const onClose = jest.fn();
    render(buildSheet({ onClose }));

    fireEvent(screen.getByRole('button', { name: 'Close sheet' }), 'accessibilityTap');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('its title is announced to the screen reader', () => {
    render(buildSheet());

    expect(getLastAnnouncement()).toBe('Edit line');
  });

  test('the back action of the platform asks to close it', () => {
    const onClose = jest.fn();
    render(buildSheet({ onClose }));

    fireEvent(
      screen.getByRole('heading'),
      Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
    );

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('it is a Modal only on Android', () => {
    render(buildSheet());

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  test('its content reads the context of its screen', () => {
    const NameContext = createContext('default');
    const Name = () => <Text>{use(NameContext)}</Text>;

    render(<NameContext value="provided">{buildSheet({ children: <Name /> })}</NameContext>);

    expect(screen.getByText('provided')).toBeOnTheScreen();
  });

  test('it keeps its last content during the exit transition', () => {
    render(buildSheet());

    screen.rerender(buildSheet({ visible: false, title: '' }));

    expect(screen.getByText('Edit line', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('it unmounts after the exit transition', () => {
    render(buildSheet());
    screen.rerender(buildSheet({ visible: false }));

    advanceTime(SHEET_TRANSITION_MS);

    expect(screen.toJSON()).toBeNull();
  });

  test('reopening it during the exit transition mounts its content again', () => {
    const children = <TextField label="Description" />;
    render(buildSheet({ children }));
    const firstInput = screen.getByLabelText('Description');

    screen.rerender(buildSheet({ children, visible: false }));
    screen.rerender(buildSheet({ children }));
    advanceTime(SHEET_TRANSITION_MS);

    expect(screen.getByLabelText('Description') === firstInput).toBe(false);
  });

  test('a MenuSheet closes before it runs the pressed item', () => {
    const calls: string[] = [];
    const items = [{ label: 'Duplicate', onPress: () => calls.push('press') }];
    render(<MenuSheet visible title="More" items={items} onClose={() => calls.push('close')} />);

    pressButton('Duplicate');

    expect(calls).toEqual(['close', 'press']);
  });

  test('a loading ConfirmSheet cannot be closed', () => {
    const onClose = jest.fn();
    render(
      <ConfirmSheet
        visible
        loading
        title="Delete?"
        message="This can’t be undone."
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onClose={onClose}
      />,
    );

    pressButton('Close sheet');
    pressButton('Cancel');

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('toasts', () => {
  test('a toast hides after 3 seconds', () => {
    render(<ToastButton />, { wrapper: ToastProvider });
    pressButton('Show toast');
    expect(screen.getByText('Line deleted')).toBeOnTheScreen();

    advanceTime(3000);

    expect(screen.queryByText('Line deleted')).not.toBeOnTheScreen();
  });

  test('a toast is announced to the screen reader', () => {
    render(<ToastButton />, { wrapper: ToastProvider });

    pressButton('Show toast');

    expect(getLastAnnouncement()).toBe('Line deleted');
  });

  test('pressing the action runs it and hides the toast', () => {
    const onPress = jest.fn();
    render(<ToastButton action={{ label: 'Undo', onPress }} />, { wrapper: ToastProvider });
    pressButton('Show toast');

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Line deleted')).not.toBeOnTheScreen();
  });

  test('a toast that is raised in an open sheet is drawn once, in that sheet', () => {
    render(buildSheet({ children: <ToastButton /> }), { wrapper: ToastProvider });

    pressButton('Show toast');

    expect(screen.getAllByText('Line deleted', INCLUDE_HIDDEN)).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Line deleted')).toBeOnTheScreen();
  });
});
