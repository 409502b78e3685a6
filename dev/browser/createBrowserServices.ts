import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { getDeviceInfo } from '@/services/device/getDeviceInfo';
import { createKeepAwakeService } from '@/services/keepAwake/createKeepAwakeService';
import { createLogoPicker } from '@/services/logoPicker/createLogoPicker';
import { createNetworkService } from '@/services/network/createNetworkService';
import { createQuickActionService } from '@/services/quickActions/createQuickActionService';
import type { DeviceServices } from '@/services/Services';
import { createSpeechService } from '@/services/speech/createSpeechService';
import { DATABASE_NAME, openSqliteConnection } from '@/services/sqlite/openSqliteConnection';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserHtmlViewer } from './BrowserHtmlViewer';
import { browserPdf } from './browserPdf';
import { browserSharing } from './browserSharing';

const SESSION_TOKEN_KEY = 'sessionToken';

/** The production adapters that work in a browser, and stand-ins for the others. */
export function createBrowserServices(): DeviceServices {
  const device = getDeviceInfo();
  return {
    device,
    sqlite: {
      openConnection: openSqliteConnection,
      deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
    },
    preferences: AsyncStorage,
    // AsyncStorage owns localStorage, where the token would be listed as a preference.
    credentials: {
      createInstallId: randomUUID,
      getSessionToken: async () => sessionStorage.getItem(SESSION_TOKEN_KEY),
      setSessionToken: async (token) => sessionStorage.setItem(SESSION_TOKEN_KEY, token),
      deleteSessionToken: async () => sessionStorage.removeItem(SESSION_TOKEN_KEY),
    },
    files: browserFiles,
    speech: createSpeechService(device),
    keepAwake: createKeepAwakeService(),
    pdf: browserPdf,
    sharing: browserSharing,
    logoPicker: createLogoPicker(),
    network: createNetworkService(),
    haptics: { playFeedback() {} },
    quickActions: createQuickActionService(),
    HtmlViewer: BrowserHtmlViewer,
    DatePicker: BrowserDatePicker,
  };
}
