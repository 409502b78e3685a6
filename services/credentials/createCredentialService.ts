import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { CredentialService } from './CredentialService';

const SESSION_TOKEN_KEY = 'sessionToken';

export function createCredentialService(): CredentialService {
  return {
    createInstallId: randomUUID,
    getSessionToken: () => SecureStore.getItemAsync(SESSION_TOKEN_KEY),
    setSessionToken: (token) =>
      SecureStore.setItemAsync(SESSION_TOKEN_KEY, token, {
        // The token identifies this installation, so a backup must not restore it to another phone.
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }),
    deleteSessionToken: () => SecureStore.deleteItemAsync(SESSION_TOKEN_KEY),
  };
}
