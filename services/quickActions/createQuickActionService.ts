import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { DOCUMENT_TYPES } from '@/domain/documentStatus';

import type { QuickActionService } from './QuickActionService';

const ANDROID_APP_ICON = 'ic_launcher';

/** Each `id` is a `DocumentType`. */
const ACTIONS: QuickActions.Action[] = [
  {
    id: 'invoice',
    title: 'New invoice',
    icon: Platform.select({ ios: 'symbol:doc.text', android: ANDROID_APP_ICON }),
  },
  {
    id: 'estimate',
    title: 'New estimate',
    icon: Platform.select({ ios: 'compose', android: ANDROID_APP_ICON }),
  },
];

export function createQuickActionService(): QuickActionService {
  // `initial` keeps its value for the life of the process, but must be handled only once.
  let launchAction = QuickActions.initial;

  return {
    onNewDocument(listener) {
      function handleAction(action: QuickActions.Action | undefined): void {
        const documentType = DOCUMENT_TYPES.find((type) => type === action?.id);
        if (documentType) listener(documentType);
      }

      // A launcher can refuse shortcuts; the app works without them.
      QuickActions.setItems(ACTIONS).catch(() => undefined);
      const subscription = QuickActions.addListener(handleAction);
      handleAction(launchAction);
      launchAction = undefined;
      return () => subscription.remove();
    },
  };
}
