import { getProfile, updateProfile } from './businessProfile';
import type { Session } from './session';

/** Returns the previous `logoUri`. A null `logoRemoteKey` tells sync that the server's copy is stale. */
export async function setProfileLogo(
  session: Session,
  logoUri: string | null,
  now: Date,
): Promise<string | null> {
  const previousProfile = await getProfile(session);
  await updateProfile(session, { logoUri, logoRemoteKey: null }, now);
  return previousProfile.logoUri;
}
