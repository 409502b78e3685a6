import { type ReactElement, useState } from 'react';

import { createClientInput } from '@/domain/client';
import { createRecordId } from '@/domain/record';

import { ClientFormScreen } from './ClientFormScreen';

export function NewClientScreen(): ReactElement {
  const [id] = useState(createRecordId);
  return <ClientFormScreen title="New client" initialInput={createClientInput(id)} />;
}
