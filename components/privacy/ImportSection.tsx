import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { ActionCard } from './ActionCard';

interface ImportSectionProps {
  canImport: boolean;
  isImporting: boolean;
  onChooseFile: () => void;
}

export function ImportSection({
  canImport,
  isImporting,
  onChooseFile,
}: ImportSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title="Moving from another phone" />
      <ActionCard
        icon="folder-open-outline"
        title="Import a full copy"
        description={
          canImport
            ? 'Tap “Export everything” on your old phone and send the file here. It replaces the business profile on this phone.'
            : 'Works only while Saybill has no documents, clients or presets.'
        }
      >
        <Button
          label="Choose a file"
          variant={canImport ? 'primary' : 'secondary'}
          loading={isImporting}
          disabled={!canImport}
          onPress={onChooseFile}
        />
      </ActionCard>
    </>
  );
}
