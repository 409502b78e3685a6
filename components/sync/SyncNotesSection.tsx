import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function SyncNotesSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Good to know" />
      <RowGroup>
        <ListRow
          icon="phone-portrait-outline"
          title="Changing phones?"
          subtitle="Synced documents don’t come back after a reinstall or on a new phone. Export them first."
          onPress={() => router.navigate('/privacy/export')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="What stays private"
          subtitle="Transcripts and unsaved drafts never sync. Manage your copy in Privacy."
          onPress={() => router.navigate('/privacy')}
        />
      </RowGroup>
    </>
  );
}
