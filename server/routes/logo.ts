import type { RequestHandler } from 'express';

import { detectLogoMimeType } from '@/domain/logo';
import type { LogoResponse } from '@/domain/sync/messages';

import { ApiError } from '../ApiError';
import { getAccountSession } from '../middleware/authorization';
import type { ServerContext } from '../ServerContext';
import { computeSha256 } from '../sha256';

const FILE_SIGNATURE_BYTES = 12;

export function putLogo({ store }: ServerContext): RequestHandler {
  return async (request, response) => {
    const content: Buffer = request.body ?? Buffer.alloc(0);
    const mimeType = detectLogoMimeType(content.toString('base64', 0, FILE_SIGNATURE_BYTES));
    if (!mimeType) {
      throw new ApiError('unsupportedMediaType', 'body must be a PNG or JPEG image', {
        field: 'body',
      });
    }
    const logo = { remoteKey: computeSha256(content), mimeType, content };
    const { accountId } = getAccountSession(response);
    await store.runInAccount(accountId, (account) => account.putLogo(logo));
    response.json({ logoRemoteKey: logo.remoteKey } satisfies LogoResponse);
  };
}

export function getLogo({ store }: ServerContext): RequestHandler {
  return async (_request, response) => {
    const { accountId } = getAccountSession(response);
    const logo = await store.runInAccount(accountId, (account) => account.getLogo());
    if (!logo) throw new ApiError('notFound', 'this account has no logo');
    response.type(logo.mimeType).send(logo.content);
  };
}
