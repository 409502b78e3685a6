import type { QueryClient } from '@tanstack/react-query';

import { type Database, openDatabase } from '@/db/database';
import { initializeInstallation, isInstallationInitialized } from '@/db/installation';
import { getRegionSettings, type RegionSettings } from '@/domain/region';
import { finishPendingDeletion } from '@/privacy/deleteAllData';
import { startLaunchCleanup } from '@/privacy/launchCleanup';
import type { Services } from '@/services/Services';
import { createPrivacyStore, type PrivacyStore } from '@/store/privacyStore';

import { startEntitlementChecks } from './entitlementChecks';
import { createQueryClient } from './queryClient';
import { startSync, type SyncLifecycle } from './syncLifecycle';

/** All state of a running app. Replacing it leaves no user data in memory. */
export interface Runtime extends SyncLifecycle {
  services: Services;
  region: RegionSettings;
  database: Database;
  queryClient: QueryClient;
  privacyStore: PrivacyStore;
  stopLaunchCleanup: () => void;
  stopEntitlementChecks: () => void;
}

async function initializeFirstLaunch(
  database: Database,
  { credentials }: Services,
  { currency }: RegionSettings,
): Promise<void> {
  if (await database.read(isInstallationInitialized)) return;
  // The iOS keychain outlives an uninstall, and its token belongs to the previous installId.
  await credentials.deleteSessionToken();
  const installId = credentials.createInstallId();
  await database.write((session) =>
    initializeInstallation(session, { installId, currency }, new Date()),
  );
}

export async function startRuntime(services: Services): Promise<Runtime> {
  const region = getRegionSettings(services.device);
  const hasUnconfirmedDeletion = await finishPendingDeletion(services);
  const privacyStore = await createPrivacyStore(services);
  privacyStore.setState({ hasUnconfirmedDeletion });
  const database = await openDatabase(await services.sqlite.openConnection());
  try {
    await initializeFirstLaunch(database, services, region);
    const queryClient = await createQueryClient(database);
    const stopEntitlementChecks = startEntitlementChecks(database, services);
    const syncLifecycle = startSync(database, services, privacyStore);
    return {
      services,
      region,
      database,
      queryClient,
      privacyStore,
      stopLaunchCleanup: startLaunchCleanup(database, services.files),
      stopEntitlementChecks,
      ...syncLifecycle,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function stopRuntime(runtime: Runtime): Promise<void> {
  runtime.stopLaunchCleanup();
  runtime.stopEntitlementChecks();
  await runtime.stopSync();
  runtime.queryClient.clear();
  await runtime.database.close();
}
