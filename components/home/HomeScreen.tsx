import { type ReactElement, useState } from 'react';

import { DocumentRowMenu } from '@/components/documents/DocumentRowMenu';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabHeader } from '@/components/ui/TabHeader';
import type { DocumentSummary } from '@/domain/documentList';
import type { UnsavedDraft } from '@/domain/unsavedDraft';
import { useHomeOverview } from '@/hooks/home/useHomeOverview';

import { DiscardDraftSheet } from './DiscardDraftSheet';
import { DocumentList } from './DocumentList';
import { NewDocumentMenu } from './NewDocumentMenu';
import { QuotaBadge } from './QuotaBadge';
import { UnsavedDraftList } from './UnsavedDraftList';
import { WelcomeState } from './WelcomeState';

export function HomeScreen(): ReactElement {
  const { data: overview, isLoadingError, refetch } = useHomeOverview();
  const [menuDocument, setMenuDocument] = useState<DocumentSummary | null>(null);
  const [draftToDiscard, setDraftToDiscard] = useState<UnsavedDraft | null>(null);
  const headerAction = overview?.hasDocuments ? <NewDocumentMenu /> : <QuotaBadge />;

  return (
    <Screen>
      <TabHeader title="Saybill" right={overview && headerAction} />
      {isLoadingError && (
        <ScrollBody>
          <ErrorState title="Could not load your documents" onRetry={refetch} />
        </ScrollBody>
      )}
      {overview?.hasDocuments === false && (
        <ScrollBody>
          <UnsavedDraftList drafts={overview.drafts} onDiscardPress={setDraftToDiscard} />
          <WelcomeState showExample={overview.drafts.length === 0} />
        </ScrollBody>
      )}
      {overview?.hasDocuments && (
        <DocumentList
          overview={overview}
          onMenuPress={setMenuDocument}
          onDiscardDraftPress={setDraftToDiscard}
        />
      )}
      <DocumentRowMenu document={menuDocument} onClose={() => setMenuDocument(null)} />
      <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />
    </Screen>
  );
}
