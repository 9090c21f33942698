import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google host to test reachability. The app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /**
   * Calls `listener` with the current state and on every change. An unknown state counts as
   * connected, so that the request itself decides.
   * @param {(isConnected: boolean) => void} listener
   * @returns {() => void} A function that ends the subscription.
   */
  subscribe(listener) {
    return NetInfo.addEventListener(state => listener(state.isConnected !== false));
  },
};
