import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { DocumentStatusChip } from '@/components/documents/DocumentStatusChip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { getDisplayStatus, STATUS_LABELS } from '@/domain/documentStatus';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import { useToday } from '@/hooks/useClock';
import { selectTitle } from '@/store/editorStore';

export function EditorHeader(): ReactElement {
  const today = useToday();
  const { openSheet } = useEditorActions();
  const title = useEditorState(selectTitle);
  const status = useEditorState(({ savedDocument }) =>
    savedDocument ? getDisplayStatus(savedDocument, today) : 'draft',
  );
  const isLocked = status === 'converted';

  return (
    <StackHeader
      title={title}
      accessory={
        <Pressable
          role="button"
          aria-label={`Status: ${STATUS_LABELS[status]}`}
          disabled={isLocked}
          onPress={() => openSheet('status')}
          className="min-h-11 flex-row items-center gap-1 active:opacity-60"
        >
          <DocumentStatusChip status={status} />
          {!isLocked && <Icon name="chevron-down" size={14} tone="muted" />}
        </Pressable>
      }
      right={
        <IconButton icon="ellipsis-horizontal" label="More" onPress={() => openSheet('menu')} />
      }
    />
  );
}
