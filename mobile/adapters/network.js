import { addNetworkStateListener } from 'expo-network';

export const network = {
  subscribeToReconnect(listener) {
    // Android repeats the state on every capability change, such as signal strength.
    let wasReachable = false;
    const subscription = addNetworkStateListener(({ isInternetReachable }) => {
      const hasReconnected = isInternetReachable && !wasReachable;
      wasReachable = isInternetReachable;
      if (hasReconnected) listener();
    });
    return () => subscription.remove();
  },
};
