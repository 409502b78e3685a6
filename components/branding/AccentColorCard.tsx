import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SheetSlot } from '@/components/forms/SheetSlot';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { ACCENT_SWATCHES, isDarkenedInPrint, isSameColor } from '@/domain/accentColor';
import { useSetAccentColor } from '@/hooks/branding/useSetAccentColor';
import { useProfile } from '@/hooks/useProfile';
import { useThemeColors } from '@/theme/useThemeColors';

import { ColorSwatch } from './ColorSwatch';
import { CustomColorSheet } from './CustomColorSheet';

export function AccentColorCard(): ReactElement {
  const themeColors = useThemeColors();
  const { accentColor } = useProfile();
  const setAccentColor = useSetAccentColor();
  const [editedColor, setEditedColor] = useState<string | null>(null);
  const selectedSwatch = ACCENT_SWATCHES.find(({ color }) => isSameColor(color, accentColor));

  return (
    <>
      <Surface className="gap-2 px-2 py-3">
        <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap gap-y-1">
          {ACCENT_SWATCHES.map((swatch) => (
            <ColorSwatch
              key={swatch.color}
              label={swatch.name}
              color={swatch.color}
              isSelected={swatch === selectedSwatch}
              onPress={() => setAccentColor(swatch.color)}
            />
          ))}
          <ColorSwatch
            label="Custom color"
            color={selectedSwatch ? themeColors['surface-muted'] : accentColor}
            icon="add"
            isSelected={!selectedSwatch}
            onPress={() => setEditedColor(accentColor)}
          />
        </View>
        <Text variant="caption" tone="muted" className="px-2 pb-1">
          <Text variant="captionStrong">{selectedSwatch?.name ?? accentColor}</Text>
          {isDarkenedInPrint(accentColor)
            ? ' is too light to read on white, so PDFs use a darker shade of it.'
            : ' marks the title and the amount due.'}
        </Text>
      </Surface>
      <SheetSlot subject={editedColor}>
        {(initialColor, visible) => (
          <CustomColorSheet
            visible={visible}
            initialColor={initialColor}
            onSave={setAccentColor}
            onClose={() => setEditedColor(null)}
          />
        )}
      </SheetSlot>
    </>
  );
}
