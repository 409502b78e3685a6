import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createCredentialService } from './credentials/createCredentialService';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { getDeviceInfo } from './device/getDeviceInfo';
import { createFileService } from './files/createFileService';
import { createHapticsService } from './haptics/createHapticsService';
import { HtmlViewer } from './htmlViewer/HtmlViewer';
import { createKeepAwakeService } from './keepAwake/createKeepAwakeService';
import { createLogoPicker } from './logoPicker/createLogoPicker';
import { createNetworkService } from './network/createNetworkService';
import { createPdfService } from './pdf/createPdfService';
import { createQuickActionService } from './quickActions/createQuickActionService';
import type { DeviceServices } from './Services';
import { createSharingService } from './sharing/createSharingService';
import { createSpeechService } from './speech/createSpeechService';
import { createSqliteService } from './sqlite/createSqliteService';

export function createDeviceServices(): DeviceServices {
  const device = getDeviceInfo();
  return {
    device,
    sqlite: createSqliteService(),
    preferences: AsyncStorage,
    credentials: createCredentialService(),
    files: createFileService(),
    speech: createSpeechService(device),
    keepAwake: createKeepAwakeService(),
    pdf: createPdfService(),
    sharing: createSharingService(),
    logoPicker: createLogoPicker(),
    network: createNetworkService(),
    haptics: createHapticsService(),
    quickActions: createQuickActionService(),
    HtmlViewer,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
