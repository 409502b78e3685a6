import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { updateSyncState } from '@/db/syncState';

import { deleteSyncedCopy } from './deleteSyncedCopy';
import { clearRefusals, getRunDelayMs } from './runConditions';
import { runSync, type RunTrigger } from './runSync';
import type { SyncContext, SyncDependencies } from './SyncContext';
import type { SyncEngine } from './SyncEngine';

/** Lets consecutive edits share a push. */
const COMMIT_DEBOUNCE_MS = 500;

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { apiBaseUrl, database, network, getNow, reportError } = dependencies;
  const activity = createStore(() => ({ isRunning: false }));
  const mutex = new Mutex();
  let runController = new AbortController();
  let deletionController = new AbortController();
  let isStopped = false;
  let unsubscribeFunctions: (() => void)[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timeoutId);
    const isStarted = unsubscribeFunctions.length > 0;
    if (isStarted) timeoutId = setTimeout(() => void enqueueRun('timer'), delayMs);
  }

  /** A run ends with a commit, which schedules the check for the next one. */
  async function runIfDue(context: SyncContext, trigger: RunTrigger): Promise<void> {
    if (context.signal.aborted) return;
    const delayMs = await database.read((session) => getRunDelayMs(session, trigger, getNow()));
    if (delayMs === null) return;
    if (delayMs > 0) return scheduleRun(delayMs);
    activity.setState({ isRunning: true });
    await runSync(context, trigger).finally(() => activity.setState({ isRunning: false }));
  }

  async function enqueueRun(trigger: RunTrigger): Promise<void> {
    if (isStopped || apiBaseUrl === null) return;
    const context = { ...dependencies, signal: runController.signal };
    await mutex.runExclusive(() => runIfDue(context, trigger)).catch(reportError);
  }

  /** Aborts the current run and the queued ones. */
  function abortRuns(): void {
    runController.abort();
    runController = new AbortController();
  }

  function handleReconnect(): void {
    // A request on the previous connection would block the queue until its timeout.
    abortRuns();
    void enqueueRun('flush');
  }

  return {
    activity,

    start() {
      isStopped = false;
      if (apiBaseUrl === null || unsubscribeFunctions.length > 0) return;
      unsubscribeFunctions = [
        database.onCommit(() => scheduleRun(COMMIT_DEBOUNCE_MS)),
        network.onReconnect(handleReconnect),
      ];
      void enqueueRun('flush');
    },

    async stop() {
      isStopped = true;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      unsubscribeFunctions = [];
      clearTimeout(timeoutId);
      abortRuns();
      deletionController.abort();
      await mutex.runExclusive(() => undefined);
    },

    flush: () => enqueueRun('flush'),

    async syncNow() {
      if (isStopped) return;
      await database.write(clearRefusals).catch(reportError);
      await enqueueRun('flush');
    },

    async deleteSyncedCopy() {
      abortRuns();
      deletionController = new AbortController();
      const context = { ...dependencies, signal: deletionController.signal };
      const outcome = await mutex.runExclusive(() => deleteSyncedCopy(context));
      scheduleRun(COMMIT_DEBOUNCE_MS);
      return outcome;
    },

    async enableSync() {
      await database.write((session) => updateSyncState(session, { syncEnabled: true }));
      void enqueueRun('flush');
    },
  };
}
