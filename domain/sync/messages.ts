// The request and response bodies of the sync API.
import { z } from 'zod';

import { idSchema, revSchema } from '@/domain/fieldSchemas';

import { syncRecordSchema } from './syncRecord';

export const authRequestSchema = z.object({ installId: idSchema, receipt: z.string().min(1) });
export type AuthRequest = z.infer<typeof authRequestSchema>;

export const authResponseSchema = z.object({ token: z.string(), userUid: idSchema });
export type AuthResponse = z.infer<typeof authResponseSchema>;

/** Opaque to the client, which only sends back what it received. */
const cursorSchema = z.string().regex(/^\d{1,15}$/, 'expected a cursor from an earlier response');

/** Each item is validated separately, so an invalid one does not block the rest. */
export const pushRequestSchema = z.object({
  since: cursorSchema.nullish(),
  items: z.array(z.unknown()),
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), rev: revSchema }),
  z.object({ status: z.literal('stale'), record: syncRecordSchema }),
  z.object({ status: z.literal('invalid'), field: z.string(), message: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  /** One for each item, in the same order. */
  results: z.array(pushResultSchema),
  /** `since`, advanced past this push unless other changes precede it. */
  cursor: cursorSchema,
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({ since: cursorSchema.or(z.literal('')).optional() });

export const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /** The key of the logo that the server holds. */
  logoRemoteKey: z.string().nullable(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const logoResponseSchema = z.object({ logoRemoteKey: z.string() });
export type LogoResponse = z.infer<typeof logoResponseSchema>;
