import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBarInsetContext } from '@/components/ui/useBottomInset';
import { useQuickActions } from '@/hooks/useQuickActions';

import { TabBar } from './TabBar';
import { useTabBarLayout } from './useTabBarLayout';

export function TabNavigator(): ReactElement {
  const { inset } = useTabBarLayout();
  useQuickActions();

  return (
    <TabBarInsetContext value={inset}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {/* Android's back button returns to the first declared tab. */}
        <Tabs.Screen name="index" />
      </Tabs>
    </TabBarInsetContext>
  );
}
