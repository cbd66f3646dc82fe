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
  await createTokenStore(storage).writeToken('token');

  expect(createTokenStore(storage).readToken()).toBe('token');
});

test('a reinstalled app ignores the token left in the keychain', async () => {
  await createTokenStore(createFakePlatform().storage).writeToken('token');

  expect(createTokenStore(createFakePlatform().storage).readToken()).toBeNull();
});
