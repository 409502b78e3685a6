import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/AppRoot';
import { WelcomeState } from '@/components/home/WelcomeState';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

jest.mock('@/components/home/WelcomeState', () => ({ WelcomeState: jest.fn() }));

function restoreWelcomeState() {
  jest
    .mocked(WelcomeState)
    .mockImplementation(jest.requireActual('@/components/home/WelcomeState').WelcomeState);
}

beforeEach(() => {
  // The navigators set state from timers, which must fire inside `act`.
  jest.useFakeTimers();
  restoreWelcomeState();
});
afterEach(() => jest.useRealTimers());

describe('launch', () => {
  test('the splash shows until Home is ready', async () => {
    render(<AppRoot services={createTestServices()} />);
    expect(screen.getByLabelText('Opening Saybill')).toBeOnTheScreen();

    await screen.findByRole('heading', { name: 'No documents yet' });

    expect(screen.queryByLabelText('Opening Saybill')).not.toBeOnTheScreen();
  });

  test('after the database fails to open, Try again shows the saved documents', async () => {
    const { services } = await renderApp({ seed: (database) => seedDocument(database) });
    await screen.unmountAsync();
    jest.spyOn(services.sqlite, 'openConnection').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    render(<AppRoot services={services} />);
    await screen.findByRole('heading', { name: 'Could not open your documents' });

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('button', { name: 'Actions for INV-0001' })).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(WelcomeState).mockImplementation(() => {
      throw new Error('render failed');
    });
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  test.each(['Try again', 'Restart Saybill'])('%s recovers from a render error', async (name) => {
    render(<AppRoot services={createTestServices()} />);
    await screen.findByRole('heading', { name: 'Something went wrong' });
    restoreWelcomeState();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(await screen.findByRole('heading', { name: 'No documents yet' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('an unknown route leads back to Home', async () => {
    await renderApp({ route: '/no/such/route' });
    await screen.findByRole('heading', { name: 'Page not found' });

    fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test.each(['Clients', 'Presets', 'Settings'])('the %s tab opens its screen', async (name) => {
    await renderApp();

    fireEvent.press(screen.getByRole('tab', { name }));

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name })).toBeSelected();
  });

  test('the microphone button opens Capture', async () => {
    await renderApp();

    fireEvent.press(screen.getByRole('button', { name: 'Say a job' }));

    expect(await screen.findByRole('heading', { name: 'Describe the job' })).toBeOnTheScreen();
  });

  test('a quick action opens Capture with its document type', async () => {
    const { services } = await renderApp();

    await act(async () => services.quickActions.emitNewDocument('estimate'));

    expect(await screen.findByRole('radio', { name: 'Estimate' })).toBeChecked();
  });

  test('the quick action that launched the app opens Capture', async () => {
    const services = createTestServices();
    jest.spyOn(services.quickActions, 'onNewDocument').mockImplementationOnce((listener) => {
      listener('estimate');
      return () => undefined;
    });

    render(<AppRoot services={services} />);

    expect(await screen.findByRole('radio', { name: 'Estimate' })).toBeChecked();
  });
});
