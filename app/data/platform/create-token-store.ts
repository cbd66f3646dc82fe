import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, TokenStore } from './platform';

const HAS_SIGNED_IN_KEY = 'hasSignedIn';

/** Ignores the token of an earlier install: iOS keeps the keychain, but not `storage`. */
export function createTokenStore(key: string, storage: KeyValueStorage): TokenStore {
  // A call can launch the app while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readToken: () =>
      storage.getString(HAS_SIGNED_IN_KEY) ? SecureStore.getItem(key, options) : null,
    async writeToken(token) {
      await SecureStore.setItemAsync(key, token, options);
      storage.set(HAS_SIGNED_IN_KEY, 'true');
    },
    deleteToken: () => SecureStore.deleteItemAsync(key, options),
  };
}
