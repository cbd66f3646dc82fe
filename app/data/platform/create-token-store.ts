import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, TokenStore } from './platform';

const TOKEN_KEY = 'session-token';
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

/** Ignores the token of an earlier install: iOS keeps the keychain, but not `storage`. */
export function createTokenStore(storage: KeyValueStorage): TokenStore {
  // A call can launch the app while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readToken: () =>
      storage.getString(HAS_SIGNED_IN_KEY) ? SecureStore.getItem(TOKEN_KEY, options) : null,
    async writeToken(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, options);
      storage.set(HAS_SIGNED_IN_KEY, 'true');
    },
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
