import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { type RejectedItem, SIZE_REJECTION } from '@/domain/sync/syncDetails';

import { SyncItemList } from './SyncItemList';

const ADVICE_BY_REJECTION: Record<string, string> = {
  [SIZE_REJECTION]: 'Too large. Shorten it and save again.',
  logoUri: 'Choose the picture again.',
  name: 'Check the name and save again.',
  number: 'Check the number and save again.',
  email: 'Check the email and save again.',
  dueDate: 'Check the dates and save again.',
  lines: 'Check the lines and save again.',
  notes: 'Check the notes and save again.',
};

function getAdvice({ rejection }: RejectedItem): string {
  return ADVICE_BY_REJECTION[rejection] ?? 'Check the details and save again.';
}

export function RejectedItemsSection({ items }: { items: RejectedItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title="Couldn’t sync" value={String(items.length)} />
      <SyncItemList items={items} tone="warning" getSubtitle={getAdvice} />
    </>
  );
}
