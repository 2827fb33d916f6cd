import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes a Google address. Our own calls are the test of reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` whether the system thinks that there is a network. It can be wrong. */
export const watchNetwork = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
