import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { Unsubscribe } from '../../providers/lane';
import { presentToast } from '../../ui/toasts';
import { createLocalFileStore } from './create-local-file-store';
import { createTokenStore } from './create-token-store';
import type { DataPlatform } from './platform';

function onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe {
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

function onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
  // A call can launch the app in the background.
  if (AppState.currentState === 'background') listener(false);
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function createDevicePlatform(): DataPlatform {
  const storage = createMMKV({ id: 'inbox' });
  return {
    storage,
    tokenStore: createTokenStore(storage),
    fileStore: createLocalFileStore(),
    createId: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    clearImageCache: () => Image.clearDiskCache(),
    showToast: presentToast,
    onNetworkChange,
    onForegroundChange,
  };
}
