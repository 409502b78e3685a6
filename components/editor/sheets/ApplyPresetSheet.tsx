import type { ReactElement } from 'react';

import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { PresetList } from '@/components/presets/PresetList';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { applyPreset } from '@/domain/applyPreset';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { TOO_MANY_LINES_MESSAGE } from '@/domain/lineItem';
import type { Preset } from '@/domain/preset';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import { useProfile } from '@/hooks/useProfile';

export function ApplyPresetSheet({ visible, onClose }: SheetVisibilityProps): ReactElement {
  const { defaultTerms } = useProfile();
  const { updateInput } = useEditorActions();
  const currency = useEditorState((state) => state.input.currency);
  const lineCount = useEditorState((state) => state.input.lines.length);

  function handleSelect(preset: Preset): void {
    if (lineCount + preset.lines.length > MAX_LINE_COUNT) {
      showToast(TOO_MANY_LINES_MESSAGE, { tone: 'error' });
      return;
    }
    onClose();
    updateInput((input) => applyPreset(input, preset, defaultTerms));
    showToast(`${preset.name} added`);
  }

  return (
    <Sheet visible={visible} title="Add from a preset" layout="list" onClose={onClose}>
      <PresetList targetCurrency={currency} onSelect={handleSelect} />
    </Sheet>
  );
}
