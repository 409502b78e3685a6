import { getProfile, putProfile, updateProfile } from '@/db/businessProfile';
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

/** Downloads the profile's logo if its file is not on this phone. */
export async function downloadMissingLogo(context: SyncContext, api: AccountApi): Promise<void> {
  const { database, files } = context;
  const { logoUri, logoRemoteKey } = await database.read(getProfile);
  if (logoRemoteKey === null) return;
  if (logoUri !== null && (await files.readLogo(logoUri)) !== null) return;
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
