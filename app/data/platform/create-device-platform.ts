import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { Unsubscribe } from '../../providers/lane';
import { presentToast } from '../../ui/toasts';
import { clearFileCaches } from './clear-file-caches';
import { createLocalFileStore } from './create-local-file-store';
import { createTokenStore } from './create-token-store';
import { onExternalStorageChange } from './on-external-storage-change';
import { onNetworkChange } from './on-network-change';
import type { DataPlatform } from './platform';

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
    tokenStore: createTokenStore('session-token', storage),
    revocationStore: createTokenStore('signed-out-tokens', storage),
    fileStore: createLocalFileStore(),
    createId: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    clearFileCaches,
    showToast: presentToast,
    onNetworkChange,
    onForegroundChange,
    onExternalStorageChange,
  };
}
