import { router } from 'expo-router';

import type { DocumentType } from '@/domain/documentStatus';

export function openCapture(type: DocumentType, clientId?: string): void {
  router.navigate({ pathname: '/capture', params: { type, clientId } });
}
