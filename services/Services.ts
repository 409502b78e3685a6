import type { ComponentType } from 'react';

import type { AdService } from './ads/AdService';
import type { BillingService } from './billing/BillingService';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { CredentialService } from './credentials/CredentialService';
import type { DatePickerProps } from './datePicker/DatePickerProps';
import type { DeviceInfo } from './device/DeviceInfo';
import type { FileService } from './files/FileService';
import type { HapticsService } from './haptics/HapticsService';
import type { HtmlViewerProps } from './htmlViewer/HtmlViewerProps';
import type { KeepAwakeService } from './keepAwake/KeepAwakeService';
import type { LogoPicker } from './logoPicker/LogoPicker';
import type { NetworkService } from './network/NetworkService';
import type { PdfService } from './pdf/PdfService';
import type { PreferenceStore } from './preferences/PreferenceStore';
import type { QuickActionService } from './quickActions/QuickActionService';
import type { SharingService } from './sharing/SharingService';
import type { SpeechService } from './speech/SpeechService';
import type { SqliteService } from './sqlite/SqliteService';

/** Everything that touches the phone. */
export interface DeviceServices {
  device: DeviceInfo;
  sqlite: SqliteService;
  preferences: PreferenceStore;
  credentials: CredentialService;
  files: FileService;
  speech: SpeechService;
  keepAwake: KeepAwakeService;
  pdf: PdfService;
  sharing: SharingService;
  logoPicker: LogoPicker;
  network: NetworkService;
  haptics: HapticsService;
  quickActions: QuickActionService;
  HtmlViewer: ComponentType<HtmlViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

/** What an entry point passes to `AppRoot`. */
export interface Services extends DeviceServices {
  billing: BillingService;
  ads: AdService;
  crashReporter: CrashReporter;
  /** The sync server's address; null in a build that has none configured. */
  apiBaseUrl: string | null;
}
