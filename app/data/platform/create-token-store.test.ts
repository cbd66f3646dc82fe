import { createFakePlatform } from '../../../test/stand-ins/fake-platform';
import { createTokenStore } from './create-token-store';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
  };
});

test('a token survives a restart', async () => {
  const { storage } = createFakePlatform();
  await createTokenStore('key', storage).writeToken('token');

  expect(createTokenStore('key', storage).readToken()).toBe('token');
});

test('a reinstalled app ignores the token left in the keychain', async () => {
  await createTokenStore('key', createFakePlatform().storage).writeToken('token');

  expect(createTokenStore('key', createFakePlatform().storage).readToken()).toBeNull();
});
