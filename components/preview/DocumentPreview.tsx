import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { Document } from '@/domain/document';
import { usePdfExport } from '@/hooks/preview/usePdfExport';
import { usePrintJob } from '@/hooks/preview/usePrintJob';
import { useDocumentActions } from '@/hooks/useDocumentActions';

import { BusinessNameSheet } from './BusinessNameSheet';
import { PagePreview } from './PagePreview';
import { WarningBanner } from './WarningBanner';

/** Pops the preview and its editor. A preview opened by a deep link has no history. */
function closeDocument(): void {
  if (router.canDismiss()) router.dismiss(2);
  else router.replace('/');
}

export function DocumentPreview({ document }: { document: Document }): ReactElement {
  const job = usePrintJob(document);
  const { activeMethod, exportPdf } = usePdfExport(job);
  const { setStatus, isPending } = useDocumentActions();

  return (
    <Screen>
      <StackHeader
        title="Preview"
        right={
          <IconButton
            icon="print-outline"
            label="Print"
            disabled={!job || activeMethod !== null}
            onPress={() => exportPdf('print')}
          />
        }
      />
      <View className="flex-1 gap-3 px-4 pb-3 pt-1">
        <WarningBanner document={document} />
        {job ? (
          <PagePreview html={job.html} fileName={job.fileName} />
        ) : (
          <LoadingState label="Preparing your PDF" />
        )}
      </View>
      <BottomBar>
        <Button
          label="Share / Export"
          icon="share-outline"
          loading={activeMethod === 'share'}
          disabled={!job || activeMethod === 'print'}
          onPress={() => exportPdf('share')}
        />
        {document.status === 'draft' ? (
          <Button
            label="Mark sent"
            icon="checkmark"
            variant="secondary"
            loading={isPending}
            onPress={() => setStatus(document, 'sent')}
          />
        ) : (
          <Button label="Done" variant="secondary" onPress={closeDocument} />
        )}
      </BottomBar>
      <BusinessNameSheet document={document} />
    </Screen>
  );
}
