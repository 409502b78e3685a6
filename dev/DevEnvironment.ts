import Constants from 'expo-constants';
import { createStore } from 'zustand';

import { type DatabaseOperation, openDatabase } from '@/db/database';
import { cacheEntitlement } from '@/db/entitlement';
import type { DeviceServices, Services } from '@/services/Services';
import type { SpeechService } from '@/services/speech/SpeechService';

import { createExclusiveSqlite } from './createExclusiveSqlite';
import { FakeAds } from './FakeAds';
import { FakeBilling } from './FakeBilling';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeSpeech } from './FakeSpeech';
import { insertSampleData } from './sampleData/insertSampleData';
import type { SampleData } from './sampleData/SampleData';

const DEV_SERVER_PORT = 8787;

/** The sync server runs on Metro's host. A browser has no `hostUri`; Metro served its page. */
function getDevServerUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** The services of a development session, with the controls for the dev menu and Playwright. */
export class DevEnvironment {
  readonly billing = new FakeBilling();
  readonly ads = new FakeAds();
  readonly crashReporter = new FakeCrashReporter();
  /** The app uses it only after `selectRecognizer('fake')`. */
  readonly speech = new FakeSpeech();
  readonly services: Services;
  readonly launchStore = createStore(() => ({ isRunning: false, launchCount: 0 }));

  private readonly deviceSpeech: SpeechService;

  constructor(deviceServices: DeviceServices) {
    this.deviceSpeech = deviceServices.speech;
    this.services = {
      ...deviceServices,
      sqlite: createExclusiveSqlite(deviceServices.sqlite),
      billing: this.billing,
      ads: this.ads,
      crashReporter: this.crashReporter,
      apiBaseUrl: getDevServerUrl(),
    };
  }

  /** Starts the app, or restarts it if it is running. The fakes keep their state. */
  startApp(): void {
    this.launchStore.setState(({ launchCount }) => ({
      isRunning: true,
      launchCount: launchCount + 1,
    }));
  }

  /** Restarts a running app, which has cached the recognizer's capability. */
  selectRecognizer(recognizer: 'device' | 'fake'): void {
    this.services.speech = recognizer === 'fake' ? this.speech : this.deviceSpeech;
    if (this.launchStore.getState().isRunning) this.startApp();
  }

  /** Stops the app and replaces its records with `data`, as a new installation. */
  async loadSampleData(data: SampleData): Promise<void> {
    const { sqlite, files, credentials } = this.services;
    this.launchStore.setState({ isRunning: false });
    await sqlite.deleteDatabase();
    await files.deleteAllLogos();
    await credentials.deleteSessionToken();
    await this.writeDatabase((session) => insertSampleData(session, this.services, data));
  }

  /** Caches the store's entitlement, as an earlier launch would have. The app must be stopped. */
  async cacheStoreEntitlement(): Promise<void> {
    const { entitlement } = await this.billing.getEntitlement();
    await this.writeDatabase((session) => cacheEntitlement(session, entitlement));
  }

  private async writeDatabase(operation: DatabaseOperation<void>): Promise<void> {
    const database = await openDatabase(await this.services.sqlite.openConnection());
    try {
      await database.write(operation);
    } finally {
      await database.close();
    }
  }
}
