import type { IconName } from '@/components/ui/Icon';
import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES, type DocumentType } from '@/domain/documentStatus';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconName> = {
  invoice: 'receipt-outline',
  estimate: 'calculator-outline',
};

export const DOCUMENT_TYPE_OPTIONS = DOCUMENT_TYPES.map((type) => ({
  value: type,
  label: DOCUMENT_TYPE_LABELS[type],
}));
