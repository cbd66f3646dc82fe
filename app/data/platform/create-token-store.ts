import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './platform';

const TOKEN_KEY = 'session-token';

export function createTokenStore(): TokenStore {
  // A call can launch the app while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readToken: () => SecureStore.getItem(TOKEN_KEY, options),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
