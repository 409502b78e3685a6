import { getProfile, putProfile, updateProfile } from '@/db/businessProfile';
import { enqueueMutations } from '@/db/outbox/enqueueMutations';
import { getUnsentLogo } from '@/db/outbox/syncProgress';
import { updateSyncState } from '@/db/syncState';
import { createLogoFileName, detectLogoMimeType } from '@/domain/logo';

import type { AccountApi } from './api';
import type { SyncContext } from './SyncContext';

/** Uploads a logo that the server does not have, and enqueues the profile with its key. */
export async function uploadPendingLogo(context: SyncContext, api: AccountApi): Promise<void> {
  const { database, files, getNow } = context;
  const logo = await database.read(getUnsentLogo);
  if (logo?.state !== 'pending') return;
  const logoBase64 = await files.readLogo(logo.logoUri);
  const logoRemoteKey = logoBase64 === null ? null : await api.uploadLogo(logoBase64);

  await database.write(async (session) => {
    const profile = await getProfile(session);
    if (profile.logoUri !== logo.logoUri) return;
    if (logoBase64 === null) await putProfile(session, { ...profile, logoUri: null });
    else if (logoRemoteKey !== null) await updateProfile(session, { logoRemoteKey }, getNow());
    else await updateSyncState(session, { rejectedLogoUri: logo.logoUri });
  });
}

async function downloadLogo(
  { database, files }: SyncContext,
  api: AccountApi,
  logoRemoteKey: string,
): Promise<void> {
  const logoBase64 = await api.downloadLogo();
  if (logoBase64 === null || detectLogoMimeType(logoBase64) === null) return;

  const fileName = createLogoFileName();
  await files.writeLogo(fileName, logoBase64);
  const isStored = await database.write(async (session) => {
    const profile = await getProfile(session);
    if (profile.logoRemoteKey !== logoRemoteKey) return false;
    await putProfile(session, { ...profile, logoUri: fileName });
    return true;
  });
  if (!isStored) await files.deleteLogo(fileName);
}

/** Makes the local file and the server's logo match the key in the profile. */
export async function reconcileLogo(
  context: SyncContext,
  api: AccountApi,
  serverLogoKey: string | null,
): Promise<void> {
  const { database, files } = context;
  const { id, logoUri, logoRemoteKey } = await database.read(getProfile);
  if (logoRemoteKey === null && serverLogoKey !== null) {
    // Pushing a profile with no key deletes the server's logo.
    await database.write((session) => enqueueMutations(session, 'profile', [id]));
  }
  if (logoRemoteKey === null) return;

  const logoBase64 = logoUri === null ? null : await files.readLogo(logoUri);
  const isOnServer = serverLogoKey === logoRemoteKey;
  if (isOnServer && logoBase64 === null) await downloadLogo(context, api, logoRemoteKey);
  if (!isOnServer && logoBase64 !== null) await api.uploadLogo(logoBase64);
}
