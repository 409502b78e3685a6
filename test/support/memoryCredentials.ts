import { randomUUID } from 'node:crypto';

import type { CredentialService } from '@/services/credentials/CredentialService';

export function createMemoryCredentials(): CredentialService {
  let sessionToken: string | null = null;
  return {
    createInstallId: () => randomUUID(),
    getSessionToken: async () => sessionToken,
    async setSessionToken(token) {
      sessionToken = token;
    },
    async deleteSessionToken() {
      sessionToken = null;
    },
  };
}
