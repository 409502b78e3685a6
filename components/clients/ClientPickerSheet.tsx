import { type ReactElement, useState } from 'react';

import { SheetSlot } from '@/components/forms/SheetSlot';
import { Sheet } from '@/components/ui/Sheet';
import { type Client, type ClientInput, createClientInput } from '@/domain/client';
import { createRecordId } from '@/domain/record';

import { ClientPickerList } from './ClientPickerList';
import { NewClientSheet } from './NewClientSheet';

interface ClientPickerSheetProps {
  visible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  selectedClientId: string | null;
  /** The name of a client that the document has but that is not saved yet. */
  initialQuery?: string;
  onSelect: (client: Client | null) => void;
}

export function ClientPickerSheet({
  visible,
  onClose,
  selectedClientId,
  initialQuery = '',
  onSelect,
}: ClientPickerSheetProps): ReactElement {
  const [newClientInput, setNewClientInput] = useState<ClientInput | null>(null);

  function handleAdd(name: string): void {
    setNewClientInput(createClientInput(createRecordId(), name));
  }

  function handleSelect(client: Client | null): void {
    setNewClientInput(null);
    onSelect(client);
    onClose();
  }

  return (
    <>
      <Sheet visible={visible} title="Choose a client" layout="list" onClose={onClose}>
        <ClientPickerList
          selectedClientId={selectedClientId}
          initialQuery={initialQuery}
          onSelect={handleSelect}
          onAdd={handleAdd}
        />
      </Sheet>
      <SheetSlot subject={newClientInput}>
        {(initialInput, isAdding) => (
          <NewClientSheet
            visible={visible && isAdding}
            initialInput={initialInput}
            onSelect={handleSelect}
            onClose={() => setNewClientInput(null)}
          />
        )}
      </SheetSlot>
    </>
  );
}
