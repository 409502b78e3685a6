import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface AppErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
}

/** A failure of the whole app. It needs neither the router nor the database. */
export function AppErrorScreen({
  title,
  message,
  onRetry,
  secondaryAction,
}: AppErrorScreenProps): ReactElement {
  useAnnouncement(title);

  const illustration = (
    <View>
      <HeroCard className="p-2">
        <BrandMark size={80} />
      </HeroCard>
      <View className="absolute -bottom-3 -right-3 h-10 w-10 items-center justify-center rounded-full border-4 border-background bg-danger">
        <Icon name="alert" tone="on-danger" />
      </View>
    </View>
  );

  return (
    <Screen>
      <ScrollBody>
        <EmptyState illustration={illustration} title={title} message={message} />
      </ScrollBody>
      <BottomBar variant="plain">
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
      </BottomBar>
    </Screen>
  );
}
