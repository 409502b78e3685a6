import type { IncomingMessage } from 'node:http';

import express from 'express';

import { MAX_LOGO_BYTES } from '@/domain/limits';
import { MAX_SINGLE_ITEM_BYTES } from '@/domain/sync/limits';

/** A store receipt grows with each renewal. */
const MAX_AUTH_BODY_BYTES = 256 * 1024;

const pushByteCounts = new WeakMap<IncomingMessage, number>();

export const parseAuthBody = express.json({ limit: MAX_AUTH_BODY_BYTES });

export const parsePushBody = express.json({
  limit: MAX_SINGLE_ITEM_BYTES,
  verify: (request, _response, body) => pushByteCounts.set(request, body.length),
});

/** Ignores Content-Type, because the format is detected from the content. */
export const parseLogoBody = express.raw({ limit: MAX_LOGO_BYTES, type: () => true });

export function getPushByteCount(request: IncomingMessage): number {
  return pushByteCounts.get(request) ?? 0;
}
