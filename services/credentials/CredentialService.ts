export interface CredentialService {
  /** Returns a UUID from a cryptographically secure source. */
  createInstallId(): string;
  getSessionToken(): Promise<string | null>;
  setSessionToken(token: string): Promise<void>;
  deleteSessionToken(): Promise<void>;
}
