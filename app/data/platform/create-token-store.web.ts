import type { TokenStore } from './platform';

/** A browser has no keychain. */
export function createTokenStore(key: string): TokenStore {
  return {
    readToken: () => localStorage.getItem(key),
    writeToken(token) {
      localStorage.setItem(key, token);
      return Promise.resolve();
    },
    deleteToken() {
      localStorage.removeItem(key);
      return Promise.resolve();
    },
  };
}
