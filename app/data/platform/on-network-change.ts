import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../../providers/lane';

export function onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe {
  // NetInfo's own probe polls a Google URL. Only the reachability of our server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previousType: string | undefined;
  // NetInfo also reports the initial state, and changes of signal strength.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const currentType: string = isConnected === false ? 'none' : type;
    if (previousType !== undefined && previousType !== currentType) listener(isConnected !== false);
    previousType = currentType;
  });
}
