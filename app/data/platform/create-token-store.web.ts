import type { TokenStore } from './platform';

const TOKEN_KEY = 'session-token';

/** A browser has no keychain. */
export function createTokenStore(): TokenStore {
  return {
    readToken: () => localStorage.getItem(TOKEN_KEY),
    writeToken(token) {
      localStorage.setItem(TOKEN_KEY, token);
      return Promise.resolve();
    },
    deleteToken() {
      localStorage.removeItem(TOKEN_KEY);
      return Promise.resolve();
    },
  };
}
