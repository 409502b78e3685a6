import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { FakeAds } from '@/dev/FakeAds';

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
// A sync run can start or end between two steps of a test.
jest.mock('@/sync/createSyncEngine', () => ({
  createSyncEngine(dependencies) {
    const engine = jest.requireActual('@/sync/createSyncEngine').createSyncEngine(dependencies);
    const { subscribe } = engine.activity;
    engine.activity.subscribe = (listener) =>
      subscribe(() => require('@testing-library/react-native').act(listener));
    return engine;
  },
}));

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// An ad loads on a timer, which can fire between two steps of a test.
const { onLoaded } = FakeAds.prototype;
FakeAds.prototype.onLoaded = function (listener) {
  return onLoaded.call(this, () => act(listener));
};
