import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import { isConflictCopy } from '@/domain/conflictCopy';
import type { SyncRecord } from '@/domain/sync/syncRecord';
import { selectLiveRecords, type SyncDevice } from '@/test/support/syncDevice';

import { type EditHistory, getFirstMarker } from './EditHistory';
import type { Simulation } from './Simulation';

interface Version {
  notes: string;
  isCopy: boolean;
}

export function listVersions(records: SyncRecord[]): Version[] {
  return records.flatMap((record) => {
    if (record.op === 'delete' || record.entity === 'profile') return [];
    const label = record.entity === 'document' ? record.payload.number : record.payload.name;
    return { notes: record.payload.notes, isCopy: isConflictCopy(label) };
  });
}

export function findLostEdits({ expectedMarkers }: EditHistory, versions: Version[]): string[] {
  const markers = new Set(versions.flatMap(({ notes }) => notes.split(' ')));
  return [...expectedMarkers]
    .filter((marker) => !markers.has(marker))
    .map((marker) => `lost ${marker}`);
}

/** Without a concurrent change, a record ends as its latest version and has no copy. */
export function findUnexpectedVersions(history: EditHistory, versions: Version[]): string[] {
  const versionsByRecord = groupBy(versions, ({ notes }) => getFirstMarker(notes));
  return [...history.latestNotes].flatMap(([firstMarker, notes]) => {
    const actualVersions = versionsByRecord[firstMarker] ?? [];
    const isValid = history.conflictedRecords.has(firstMarker)
      ? new Set(actualVersions.map((version) => version.notes)).size === actualVersions.length
      : isEqual(actualVersions, notes === null ? [] : [{ notes, isCopy: false }]);
    return isValid
      ? []
      : `unexpected versions of ${firstMarker}: ${JSON.stringify(actualVersions)}`;
  });
}

export function findChangedRetries({ server }: Simulation): string[] {
  const items = server.pushBodies.flatMap((body) => body?.items ?? []);
  return Object.entries(groupBy(items, 'mutationId'))
    .filter(([, attempts]) => attempts.some((attempt) => !isEqual(attempt, attempts[0])))
    .map(([mutationId]) => `retry of ${mutationId} differs from its first attempt`);
}

export async function findDivergence(
  { server }: Simulation,
  device: SyncDevice,
): Promise<string[]> {
  const serverRecords = selectLiveRecords(await server.listRecords(device.installId));
  const serverLogo = await server.getLogoBase64(device.installId);
  const { lastError, pendingCount, rejectedCount } = await device.getProgress();

  const violations = device.reportedErrors.map((error) => `engine reported ${error}`);
  if (!isEqual(await device.listLiveRecords(), serverRecords)) violations.push('records differ');
  if ((await device.getLogoBase64()) !== serverLogo) violations.push('logos differ');
  if (pendingCount + rejectedCount > 0) violations.push('outbox is not empty');
  if (lastError !== null) violations.push(`lastError is ${lastError}`);
  return violations;
}
