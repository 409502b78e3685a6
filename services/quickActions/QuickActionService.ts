import type { DocumentType } from '@/domain/documentStatus';

export interface QuickActionService {
  /**
   * Adds "New invoice" and "New estimate" to the app icon and calls `listener` once for each use,
   * including the one that launched the app. Returns the unsubscribe function.
   */
  onNewDocument(listener: (type: DocumentType) => void): () => void;
}
