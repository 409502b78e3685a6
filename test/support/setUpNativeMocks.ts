import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `saybill://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// Jest has no `require.context`; expo-router's equivalent reads the same directory.
jest.mock('@/routeContext', () => ({
  routeContext: require('expo-router/build/testing-library/mock-config').getMockContext('app'),
}));

// The spy lets a test reach the runtime that the app started.
jest.mock('@/context/runtime', () => {
  const actual = jest.requireActual('@/context/runtime');
  return { ...actual, startRuntime: jest.fn(actual.startRuntime) };
});

configure({ asyncUtilTimeout: 30_000 });

// React records a stack for each element in development, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

// The app runs on real timers and real I/O, so it also renders between the steps of a test. Tests
// wait for those updates with `findBy` and `waitFor`; React must not expect them inside `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
