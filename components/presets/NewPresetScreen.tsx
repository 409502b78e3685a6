import { type ReactElement, useState } from 'react';

import { createRecordId } from '@/domain/record';
import { useProfile } from '@/hooks/useProfile';

import { PresetForm } from './PresetForm';

export function NewPresetScreen(): ReactElement {
  const { currency } = useProfile();
  const [id] = useState(createRecordId);

  return <PresetForm isNew preset={{ id, name: '', currency, lines: [], terms: '', notes: '' }} />;
}
