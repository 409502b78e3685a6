import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Surface } from '@/components/ui/Surface';
import { useEditorState } from '@/hooks/editor/EditorContext';
import { useDocument } from '@/hooks/useDocument';

import { STATUS_ICONS } from './describeStatus';

const WORDING_BY_TYPE = {
  estimate: {
    linkPrefix: 'Converted to',
    deletedTitle: 'Its invoice was deleted',
    subtitle: 'This estimate can no longer be edited',
  },
  invoice: {
    linkPrefix: 'From estimate',
    deletedTitle: 'Its estimate was deleted',
    subtitle: undefined,
  },
};

/** Leads from a converted estimate to its invoice, and back. */
export function ConversionLink(): ReactElement | null {
  const type = useEditorState((state) => state.input.type);
  const linkedId = useEditorState(
    ({ input, savedDocument }) => savedDocument?.convertedToId ?? input.convertedFromId,
  );
  const { data: linkedDocument } = useDocument(linkedId);
  if (linkedId === null || linkedDocument === undefined) return null;

  const { linkPrefix, deletedTitle, subtitle } = WORDING_BY_TYPE[type];

  return (
    <Surface>
      {linkedDocument ? (
        <ListRow
          icon={STATUS_ICONS.converted}
          iconTone="info"
          title={`${linkPrefix} ${linkedDocument.number}`}
          subtitle={subtitle}
          // Replacing the screen means that following links never opens one document twice.
          onPress={() => router.replace(`/documents/${linkedId}`)}
        />
      ) : (
        <ListRow icon="unlink-outline" title={deletedTitle} subtitle={subtitle} />
      )}
    </Surface>
  );
}
