import isEqual from 'lodash/isEqual';

import {
  type BusinessProfile,
  businessProfileSchema,
  createBusinessSnapshot,
  PROFILE_ID,
  type ProfileChanges,
} from '@/domain/businessProfile';

import { definePreparedQuery } from './definePreparedQuery';
import { updateDraftBusinessSnapshots } from './documents/draftSnapshots';
import { enqueueMutations } from './outbox/enqueueMutations';
import { businessProfileTable } from './schema/businessProfile';
import type { Session } from './session';

const prepareProfileQuery = definePreparedQuery((session) =>
  session.select().from(businessProfileTable),
);

export async function getProfile(session: Session): Promise<BusinessProfile> {
  const profile = await prepareProfileQuery(session).get();
  if (!profile) throw new Error('business_profile has no row; initializeInstallation has not run');
  return profile;
}

/** Stores `profile` as it is, without validation or an outbox row. */
export async function putProfile(session: Session, profile: BusinessProfile): Promise<void> {
  await session.update(businessProfileTable).set(profile);
}

export async function updateProfile(
  session: Session,
  changes: ProfileChanges,
  now: Date,
): Promise<BusinessProfile> {
  const previousProfile = await getProfile(session);
  const profile = businessProfileSchema.parse({
    ...previousProfile,
    ...changes,
    updatedAt: now.toISOString(),
  });
  await putProfile(session, profile);
  await enqueueMutations(session, 'profile', [PROFILE_ID]);

  const snapshot = createBusinessSnapshot(profile);
  if (!isEqual(snapshot, createBusinessSnapshot(previousProfile))) {
    await updateDraftBusinessSnapshots(session, snapshot, now);
  }
  return profile;
}
