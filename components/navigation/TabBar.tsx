import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useToastInset } from '@/components/ui/useToastInset';
import { SHADOWS } from '@/theme/shadows';

import { TabBarItem } from './TabBarItem';
import { useTabBarLayout } from './useTabBarLayout';

/** Keys are the route names in app/(tabs)/. */
const TABS = {
  index: { label: 'Home', icon: 'home' },
  clients: { label: 'Clients', icon: 'people' },
  presets: { label: 'Presets', icon: 'albums' },
  settings: { label: 'Settings', icon: 'settings' },
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { height, bottom, inset } = useTabBarLayout();
  useToastInset(inset);

  function renderTab(routeName: keyof typeof TABS): ReactElement {
    const { label, icon } = TABS[routeName];
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];

    function handlePress(): void {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(routeName);
    }

    return (
      <TabBarItem
        label={label}
        icon={isSelected ? icon : `${icon}-outline`}
        isSelected={isSelected}
        onPress={handlePress}
      />
    );
  }

  return (
    <>
      {/* Hides the content that scrolls past the bar. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottom + height / 2 }}
      />
      <View
        role="tablist"
        className="absolute inset-x-3 flex-row items-center rounded-3xl border border-border bg-surface px-1"
        style={[SHADOWS.floating, { height, bottom }]}
      >
        {renderTab('index')}
        {renderTab('clients')}
        <Pressable
          role="button"
          aria-label="Say a job"
          accessibilityHint="Starts listening for a new invoice or estimate"
          onPress={() => router.navigate('/capture?listen=1')}
          className="mx-1 h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-75"
        >
          <Icon name="mic" size={28} tone="on-accent" />
        </Pressable>
        {renderTab('presets')}
        {renderTab('settings')}
      </View>
    </>
  );
}
