import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Surface } from '@/components/ui/Surface';
import type { UnsavedDraft } from '@/domain/unsavedDraft';
import { useDiscardDraft } from '@/hooks/home/useDiscardDraft';

import { describeDraft } from './describeDraft';

interface DiscardDraftSheetProps {
  /** The sheet is open while this is not null. */
  draft: UnsavedDraft | null;
  onClose: () => void;
}

export function DiscardDraftSheet({ draft, onClose }: DiscardDraftSheetProps): ReactElement {
  const { mutate: discardDraft, isPending } = useDiscardDraft();
  const description = draft && describeDraft(draft.content);

  function handleConfirm(): void {
    if (draft) discardDraft(draft.documentId, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      visible={draft !== null}
      title="Discard this draft?"
      message="This can’t be undone. Anything you already saved stays as it is."
      confirmLabel="Discard draft"
      cancelLabel="Keep it"
      destructive
      loading={isPending}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {description && (
        <Surface>
          <ListRow title={description.title} subtitle={description.excerpt} />
        </Surface>
      )}
    </ConfirmSheet>
  );
}
