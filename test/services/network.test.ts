import { addNetworkStateListener } from 'expo-network';

import { createNetworkService } from '@/services/network/createNetworkService';

const mockRemoveListener = jest.fn();

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: mockRemoveListener })),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const CAPTIVE_PORTAL = { isConnected: true, isInternetReachable: false };
const OFFLINE = { isConnected: false, isInternetReachable: false };

it.each([
  ['a lost connection', [OFFLINE], 0],
  ['a connection after an offline launch', [ONLINE], 1],
  ['a repeated state', [OFFLINE, ONLINE, ONLINE, ONLINE], 1],
  ['two reconnections', [OFFLINE, ONLINE, OFFLINE, ONLINE], 2],
  ['a network without internet access', [OFFLINE, CAPTIVE_PORTAL], 0],
  ['a network that gains internet access', [CAPTIVE_PORTAL, ONLINE], 1],
])('counts the reconnections in %s', (_description, states, expectedCount) => {
  const listener = jest.fn();
  createNetworkService().onReconnect(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  states.forEach((state) => emitState(state));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('removes the native listener on unsubscribe', () => {
  const unsubscribe = createNetworkService().onReconnect(jest.fn());
  unsubscribe();
  expect(mockRemoveListener).toHaveBeenCalledTimes(1);
});
