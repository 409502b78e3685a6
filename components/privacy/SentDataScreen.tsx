import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { CHANNEL_IDS, getChannelState } from '@/domain/privacy/channels';
import { SHARED_FILES_STATEMENT, STORE_STATEMENT } from '@/domain/privacy/privacyNotice';
import { usePrivacyConditions } from '@/hooks/privacy/usePrivacyConditions';

import { ChannelCard } from './ChannelCard';

export function SentDataScreen(): ReactElement {
  const conditions = usePrivacyConditions();

  return (
    <Screen>
      <StackHeader title="Sent from this phone" />
      {conditions ? (
        <ScrollBody>
          {CHANNEL_IDS.map((id) => (
            <ChannelCard key={id} channel={getChannelState(id, conditions)} />
          ))}
          <Text variant="caption" tone="muted" className="px-1">
            {SHARED_FILES_STATEMENT} {STORE_STATEMENT}
          </Text>
        </ScrollBody>
      ) : (
        <LoadingState label="Checking what was sent" />
      )}
    </Screen>
  );
}
