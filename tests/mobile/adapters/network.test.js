import { addNetworkStateListener } from 'expo-network';

import { network } from '@/adapters/network';

jest.mock('expo-network');

test.each([
  [[false], 0],
  [[true], 1],
  [[false, true, true], 1],
  [[true, false, true], 2],
])('the reachability sequence %j has %i reconnections', (states, expectedCount) => {
  const listener = jest.fn();
  network.subscribeToReconnect(listener);
  const [handleState] = addNetworkStateListener.mock.lastCall;

  states.forEach((isInternetReachable) => handleState({ isInternetReachable }));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = network.subscribeToReconnect(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
