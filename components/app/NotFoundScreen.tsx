import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

/** Shown for an unknown route, and for a route whose record does not exist. */
export function NotFoundScreen({
  title = 'Page not found',
  message = 'That link doesn’t lead anywhere in Saybill. Your documents are on Home.',
}: NotFoundScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <EmptyState icon="trail-sign-outline" title={title} message={message} />
      </ScrollBody>
      <BottomBar variant="plain">
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </BottomBar>
    </Screen>
  );
}
