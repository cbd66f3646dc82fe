import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { Unsubscribe } from '../../providers/lane';
import { presentToast } from '../../ui/toasts';
import { backgroundScheduler } from './background-scheduler';
import { clearFileCaches } from './clear-file-caches';
import { createLocalFileStore } from './create-local-file-store';
import { createTokenStore } from './create-token-store';
import { onExternalStorageChange } from './on-external-storage-change';
import { onNetworkChange } from './on-network-change';
import type { DataPlatform } from './platform';

function onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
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
    backgroundScheduler,
    createId: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    clearFileCaches,
    showToast: presentToast,
    onNetworkChange,
    isForeground: () => AppState.currentState !== 'background',
    onForegroundChange,
    onExternalStorageChange,
  };
}
