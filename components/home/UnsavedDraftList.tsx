import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { UnsavedDraft } from '@/domain/unsavedDraft';

import { UnsavedDraftRow } from './UnsavedDraftRow';

const COLLAPSED_DRAFT_COUNT = 3;

interface UnsavedDraftListProps {
  drafts: UnsavedDraft[];
  onDiscardPress: (draft: UnsavedDraft) => void;
}

export function UnsavedDraftList({
  drafts,
  onDiscardPress,
}: UnsavedDraftListProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) return null;

  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${drafts.length}`,
    onPress: (): void => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader
        title="Pick up where you left off"
        action={drafts.length > COLLAPSED_DRAFT_COUNT ? toggleAction : undefined}
      />
      <RowGroup>
        {visibleDrafts.map((draft) => (
          <UnsavedDraftRow key={draft.documentId} draft={draft} onDiscardPress={onDiscardPress} />
        ))}
      </RowGroup>
    </>
  );
}
