import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google URL. The sync engine finds out whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** An unknown state counts as connected, so that requests are attempted. */
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};
