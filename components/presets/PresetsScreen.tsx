import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useBottomInset } from '@/components/ui/useBottomInset';

import { PresetList } from './PresetList';

export function PresetsScreen(): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <TabHeader
        title="Presets"
        right={
          <IconButton
            icon="add"
            label="New preset"
            variant="filled"
            onPress={() => router.navigate('/presets/new')}
          />
        }
      />
      <View className="flex-1 gap-3 px-4 pt-1">
        <PresetList
          bottomInset={bottomInset}
          onSelect={({ id }) => router.navigate(`/presets/${id}`)}
        />
      </View>
    </Screen>
  );
}
