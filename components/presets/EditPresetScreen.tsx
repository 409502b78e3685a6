import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/app/RecordLoader';
import { usePreset } from '@/hooks/presets/usePresets';

import { PresetForm } from './PresetForm';

export function EditPresetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader query={usePreset(id)} recordName="preset">
      {(preset) => <PresetForm key={id} preset={preset} />}
    </RecordLoader>
  );
}
