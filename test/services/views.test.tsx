import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/services/datePicker/AndroidDatePicker';
import { IosDatePicker } from '@/services/datePicker/IosDatePicker';
import { HtmlViewer } from '@/services/htmlViewer/HtmlViewer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKER_PROPS = {
  accessibilityLabel: 'Due date',
  value: '2027-03-24',
  minimumDate: '2027-03-10',
  accentColor: '#0D3B66',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('HtmlViewer', () => {
  function renderWebView(onError = jest.fn()) {
    render(<HtmlViewer accessibilityLabel="Preview" html="<p>Invoice</p>" onError={onError} />);
    return screen.getByLabelText('Preview');
  }

  it('shows the HTML without scripts, a disk cache or the system font scale', () => {
    expect(renderWebView().props).toMatchObject({
      source: { html: '<p>Invoice</p>' },
      javaScriptEnabled: false,
      incognito: true,
      textZoom: 100,
    });
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['tel:5035550142', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    const { originWhitelist, onShouldStartLoadWithRequest } = renderWebView().props;
    expect(originWhitelist).toEqual(['*']);
    expect(onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'reports %s as an error',
    (handlerName) => {
      const onError = jest.fn();
      renderWebView(onError).props[handlerName]();
      expect(onError).toHaveBeenCalledTimes(1);
    },
  );
});

describe('IosDatePicker', () => {
  it('shows an inline calendar at local midnight of its dates', () => {
    render(<IosDatePicker {...PICKER_PROPS} />);
    expect(screen.getByLabelText('Due date').props).toMatchObject({
      display: 'inline',
      value: new Date(2027, 2, 24),
      minimumDate: new Date(2027, 2, 10),
    });
  });

  it.each([0, 23])('reports the local date of a choice at hour %d', (hour) => {
    render(<IosDatePicker {...PICKER_PROPS} />);
    fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, new Date(2027, 2, 31, hour));
    expect(PICKER_PROPS.onChange).toHaveBeenCalledWith('2027-03-31');
  });
});

describe('AndroidDatePicker', () => {
  function openDialog() {
    render(<AndroidDatePicker {...PICKER_PROPS} />);
    return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  }

  it('reports the chosen date', () => {
    openDialog().onValueChange({}, new Date(2027, 2, 31));
    expect(PICKER_PROPS.onChange).toHaveBeenCalledWith('2027-03-31');
  });

  it('reports that a choice closed the dialog', () => {
    openDialog().onValueChange({}, new Date(2027, 2, 31));
    expect(PICKER_PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports a dismissal', () => {
    openDialog().onDismiss();
    expect(PICKER_PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a handler changes', () => {
    openDialog();
    screen.rerender(<AndroidDatePicker {...PICKER_PROPS} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    openDialog();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
