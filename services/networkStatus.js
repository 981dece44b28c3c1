// Whether the device has a network connection.
import NetInfo from '@react-native-community/netinfo';

export function createNetworkStatus() {
  // By default, NetInfo polls a Google host on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** An unknown state counts as online, so that the request itself decides. */
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,
  };
}
