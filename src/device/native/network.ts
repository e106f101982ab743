import NetInfo from '@react-native-community/netinfo';

import type { Device } from '../types';

export function createNetwork(): Device['network'] {
  // Request outcomes decide reachability, so NetInfo's periodic probe of a Google host is off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
