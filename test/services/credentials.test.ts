import { createCredentialService } from '@/services/credentials/createCredentialService';

const mockKeychain = new Map<string, { value: string; keychainAccessible: string }>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const credentials = createCredentialService();

beforeEach(() => mockKeychain.clear());

it('takes the install id from the secure random source', () => {
  expect(credentials.createInstallId()).toBe('uuid-from-expo-crypto');
});

it('reads back the stored token', async () => {
  await credentials.setSessionToken('token');
  expect(await credentials.getSessionToken()).toBe('token');
});

it('stores the token for this device only', async () => {
  await credentials.setSessionToken('token');
  expect([...mockKeychain.values()]).toEqual([
    { value: 'token', keychainAccessible: 'whenUnlockedThisDeviceOnly' },
  ]);
});

it('removes a deleted token from the keychain', async () => {
  await credentials.setSessionToken('token');
  await credentials.deleteSessionToken();
  expect(mockKeychain.size).toBe(0);
});
