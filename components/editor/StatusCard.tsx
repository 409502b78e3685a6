import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { canConvertToInvoice } from '@/domain/documentStatus';
import { useEditorCommands, useEditorState } from '@/hooks/editor/EditorContext';
import { useToday } from '@/hooks/useClock';

import { describeStatus, STATUS_ICONS } from './describeStatus';

/** Explains any status after draft, with the action that usually follows it. */
export function StatusCard(): ReactElement | null {
  const today = useToday();
  const { changeStatus, convertToInvoice } = useEditorCommands();
  const document = useEditorState((state) => state.savedDocument);
  const description = document && describeStatus(document, today);
  if (!document || !description) return null;

  return (
    <Surface className="flex-row flex-wrap items-center gap-3 px-4 py-3">
      {/* The text takes the spare width, unless the button wraps onto a row of its own. */}
      <View accessible className="grow-[100] basis-44 flex-row items-center gap-3">
        <IconTile
          icon={description.icon ?? STATUS_ICONS[document.status]}
          tone={description.tint}
        />
        <View className="flex-1">
          <Text variant="bodyStrong">{description.title}</Text>
          <Text variant="caption" tone="muted">
            {description.detail}
          </Text>
        </View>
      </View>
      {document.type === 'invoice' && document.status === 'sent' && (
        <Button
          label="Mark paid"
          variant="secondary"
          className="grow"
          onPress={() => changeStatus('paid')}
        />
      )}
      {canConvertToInvoice(document) && (
        <Button
          label="Convert to invoice"
          icon={STATUS_ICONS.converted}
          variant="secondary"
          className="grow"
          onPress={convertToInvoice}
        />
      )}
    </Surface>
  );
}
