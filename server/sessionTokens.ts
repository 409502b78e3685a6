import { subtle } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { Subscription } from './ReceiptVerifier';

const TOKEN_LIFETIME_DAYS = 30;
const ALGORITHM = 'HS256';

export interface AccountSession {
  accountId: string;
  subscription: Subscription;
}

interface TokenClaims {
  sub: string;
  proExpiresAt: string | null;
}

export interface SessionTokens {
  signToken(session: AccountSession, now: Date): Promise<string>;
  /** Returns null for a malformed, altered or expired token. */
  verifyToken(token: string, now: Date): Promise<AccountSession | null>;
}

export function createSessionTokens(secret: string): SessionTokens {
  // Given raw bytes, jose would import the key again for every request.
  const keyPromise = subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    async signToken({ accountId, subscription }, now) {
      return new SignJWT({ proExpiresAt: subscription.expiresAt?.toISOString() ?? null })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(accountId)
        .setIssuedAt(now)
        .setExpirationTime(addDays(now, TOKEN_LIFETIME_DAYS))
        .sign(await keyPromise);
    },

    async verifyToken(token, now) {
      try {
        const { payload } = await jwtVerify<TokenClaims>(token, await keyPromise, {
          algorithms: [ALGORITHM],
          currentDate: now,
        });
        const expiresAt = payload.proExpiresAt === null ? null : new Date(payload.proExpiresAt);
        return { accountId: payload.sub, subscription: { expiresAt } };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
