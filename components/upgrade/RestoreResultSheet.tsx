import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { RestoreResult } from '@/domain/plan';

import { RESTORE_NOTICES } from './storeNotices';

interface RestoreResultSheetProps {
  /** Null hides the sheet. */
  result: RestoreResult | null;
  onClose: () => void;
}

export function RestoreResultSheet({ result, onClose }: RestoreResultSheetProps): ReactElement {
  return (
    <Sheet
      visible={result !== null}
      title="Restore purchase"
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      {result && <Banner {...RESTORE_NOTICES[result]} />}
    </Sheet>
  );
}
