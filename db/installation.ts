import { createDefaultProfile } from '@/domain/businessProfile';

import { businessProfileTable } from './schema/businessProfile';
import { syncStateTable } from './schema/sync';
import type { Session } from './session';

export async function isInstallationInitialized(session: Session): Promise<boolean> {
  return (await session.select().from(syncStateTable).get()) !== undefined;
}

/** Creates the rows that every database has. */
export async function initializeInstallation(
  session: Session,
  { installId, currency }: { installId: string; currency: string },
  now: Date,
): Promise<void> {
  await session.insert(syncStateTable).values({ installId });
  await session.insert(businessProfileTable).values(createDefaultProfile(currency, now));
}
