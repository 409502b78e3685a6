import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { describeImportRejection, type ImportResult } from '@/domain/export/importResult';
import { formatRecordCounts } from '@/domain/privacy/storedData';

interface ImportResultSheetProps {
  result: ImportResult | null;
  onChooseAnother: () => void;
  onClose: () => void;
}

export function ImportResultSheet({
  result,
  onChooseAnother,
  onClose,
}: ImportResultSheetProps): ReactElement {
  if (result && 'counts' in result) {
    return (
      <Sheet
        visible
        title="Your work is on this phone"
        onClose={onClose}
        footer={<Button label="See my documents" onPress={() => router.dismissTo('/')} />}
      >
        <Banner
          tone="success"
          title="Imported"
          message={`${formatRecordCounts(result.counts)} and your business profile`}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible={result !== null}
      title="Nothing was imported"
      onClose={onClose}
      footer={
        <>
          <Button label="Choose another file" onPress={onChooseAnother} />
          <Button label="Cancel" variant="ghost" onPress={onClose} />
        </>
      }
    >
      {result && <Banner tone="danger" {...describeImportRejection(result.rejection)} />}
    </Sheet>
  );
}
