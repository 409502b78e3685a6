import { captureStates } from './captureStates';

captureStates('app', [
  {
    name: 'splash',
    isLoading: true,
    configure: ({ services }) => {
      services.sqlite.openConnection = () => new Promise(() => {});
    },
    steps: (page) => page.getByLabel('Opening Saybill').waitFor(),
  },
  {
    name: 'database cannot open',
    configure: ({ services }) => {
      services.sqlite.openConnection = () => Promise.reject(new Error('SQLITE_CANTOPEN'));
    },
  },
  {
    name: 'error boundary',
    configure: ({ services }) => {
      services.quickActions.onNewDocument = () => {
        throw new Error('simulated crash');
      };
    },
    steps: (page) => page.getByText('Something went wrong').waitFor(),
    allowedConsoleErrors: [/simulated crash/],
  },
  { name: 'unknown route', route: '/no/such/route' },
  { name: 'unknown document', route: '/documents/no-such-id' },
]);
