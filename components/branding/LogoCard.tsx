import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { useLogoActions } from '@/hooks/branding/useLogoActions';
import { useLogo } from '@/hooks/useLogo';
import { useProfile } from '@/hooks/useProfile';

import { PAPER_COLOR } from './paperColor';

export function LogoCard(): ReactElement {
  const { logoUri } = useProfile();
  const { data: logoDataUri, isPending } = useLogo();
  const { chooseLogo, removeLogo, isChoosing } = useLogoActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasLogo = Boolean(isPending ? logoUri : logoDataUri);

  function handleRemove(): void {
    setIsConfirmingRemoval(false);
    removeLogo();
  }

  return (
    <>
      <Surface className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          {hasLogo && (
            <View
              className="h-[52px] w-16 rounded-field border border-border p-1"
              style={{ backgroundColor: PAPER_COLOR }}
            >
              {logoDataUri ? (
                <Image
                  alt="Your logo"
                  source={{ uri: logoDataUri }}
                  resizeMode="contain"
                  style={{ flex: 1 }}
                />
              ) : null}
            </View>
          )}
          <Button
            label={hasLogo ? 'Replace' : 'Choose a logo'}
            accessibilityLabel={hasLogo ? 'Replace logo' : undefined}
            icon={hasLogo ? undefined : 'image-outline'}
            variant={hasLogo ? 'secondary' : 'primary'}
            loading={isChoosing}
            onPress={chooseLogo}
            className="flex-1"
          />
          {hasLogo && (
            <IconButton
              icon="trash-outline"
              label="Remove logo"
              variant="danger"
              disabled={isChoosing}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </View>
        <Text variant="caption" tone="muted">
          Any shape works. A smaller copy is kept, without the photo’s location.
        </Text>
      </Surface>
      <ConfirmSheet
        visible={isConfirmingRemoval}
        title="Remove your logo?"
        message="PDFs you already sent keep it, and the original stays in your photos."
        confirmLabel="Remove"
        destructive
        onConfirm={handleRemove}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
