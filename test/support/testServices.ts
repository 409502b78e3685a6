import { join } from 'node:path';

import { createElement } from 'react';

import { FakeAds } from '@/dev/FakeAds';
import { FakeBilling } from '@/dev/FakeBilling';
import { FakeCrashReporter } from '@/dev/FakeCrashReporter';
import { FakeSpeech } from '@/dev/FakeSpeech';
import type { DocumentType } from '@/domain/documentStatus';
import type { PrintJob } from '@/services/pdf/PdfService';
import type { PreferenceStore } from '@/services/preferences/PreferenceStore';
import type { Services } from '@/services/Services';
import type { SharedFile } from '@/services/sharing/SharingService';

import { createEventSource } from './eventSource';
import { createMemoryCredentials } from './memoryCredentials';
import { createNodeFileService } from './nodeFiles';
import { createNodeSqliteService } from './nodeSqlite';
import { createTemporaryDirectory } from './temporaryDirectory';

function createMemoryPreferences(): PreferenceStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** One simulated phone, with real SQLite and real files in `deviceDirectory`. */
export function createTestServices() {
  const deviceDirectory = createTemporaryDirectory();
  const files = createNodeFileService(deviceDirectory);
  const reconnections = createEventSource();
  const quickActions = createEventSource<DocumentType>();
  const services = {
    deviceDirectory,
    device: {
      languageTag: 'en-US',
      regionCode: 'US',
      currencyCode: 'USD',
      appVersion: '1.0.0',
      osName: 'ios',
      osVersion: '18.0',
    },
    sqlite: createNodeSqliteService(join(deviceDirectory, 'saybill.db')),
    preferences: createMemoryPreferences(),
    credentials: createMemoryCredentials(),
    files,
    speech: new FakeSpeech(),
    keepAwake: { acquireWakeLock: jest.fn(() => jest.fn()) },
    pdf: {
      // The file holds the HTML that would be printed.
      createPdf: jest.fn((job: PrintJob) => files.writeCacheFile(job.fileName, job.html)),
      printPdf: jest.fn(async (_job: PrintJob) => {}),
    },
    sharing: { shareFile: jest.fn(async (_file: SharedFile) => {}) },
    logoPicker: { pickLogo: jest.fn(async (): Promise<string | null> => null) },
    network: { onReconnect: reconnections.subscribe, emitReconnect: reconnections.emit },
    haptics: { playFeedback: jest.fn() },
    quickActions: { onNewDocument: quickActions.subscribe, emitNewDocument: quickActions.emit },
    // Host elements that keep their props, so a test finds them by label and fires their events.
    HtmlViewer: (props: object) => createElement('HtmlViewer', props),
    DatePicker: (props: object) => createElement('DatePicker', props),
    billing: new FakeBilling(),
    ads: Object.assign(new FakeAds(), { loadDelayMs: 0 }),
    crashReporter: new FakeCrashReporter(),
    apiBaseUrl: null as string | null,
  };
  return services satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
