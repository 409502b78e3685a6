import { type ReactElement, useState } from 'react';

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
  // The input outlives `isAdding`, so that the form stays mounted while its sheet slides out.
  const [newClientInput, setNewClientInput] = useState<ClientInput | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  function handleAdd(name: string): void {
    setNewClientInput(createClientInput(createRecordId(), name));
    setIsAdding(true);
  }

  function handleSelect(client: Client | null): void {
    setIsAdding(false);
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
      {newClientInput && (
        <NewClientSheet
          key={newClientInput.id}
          visible={visible && isAdding}
          initialInput={newClientInput}
          onSelect={handleSelect}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
