import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Document } from '@/domain/document';
import { isReadOnly } from '@/domain/documentStatus';
import { listDocumentWarnings } from '@/domain/documentWarnings';

/** Names every warning, and leads to the fix for the first one. */
export function WarningBanner({ document }: { document: Document }): ReactElement | null {
  const [firstWarning, ...otherWarnings] = listDocumentWarnings(document);
  if (!firstWarning || isReadOnly(document)) return null;

  return (
    <Banner
      tone="warning"
      title={firstWarning.message}
      message={otherWarnings.map(({ message }) => message).join(' · ')}
      action={{
        label: firstWarning.actionLabel,
        onPress: () => router.dismissTo(`/documents/${document.id}?fix=${firstWarning.field}`),
      }}
    />
  );
}
