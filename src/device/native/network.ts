import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../system';
import {skipRepeatedValues} from './skipRepeatedValues';

// On iOS, NetInfo otherwise polls a Google address for `isInternetReachable`.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = skipRepeatedValues(listener);
    // null means unknown, and a request is then worth trying.
    return NetInfo.addEventListener(({isConnected}) =>
      notifyListener(isConnected !== false),
    );
  },
};
