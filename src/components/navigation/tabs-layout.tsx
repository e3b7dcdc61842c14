import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { useFollowsStore } from '@/stores/follows/store';

import { WelcomeScreen } from '../join/welcome-screen';
import { TabBar } from './tab-bar';

function getTabPath(routeName = 'index'): string {
  return routeName === 'index' ? '/' : `/${routeName}`;
}

/** The router re-renders a screen whenever it gains or loses focus, so each tab's screen is wrapped in `memo`. */
export function TabsLayout(): ReactElement {
  const isWideScreen = useIsWideScreen();
  const hasFollows = useFollowsStore((state) => state.follows.length > 0);
  if (!hasFollows) return <WelcomeScreen />;

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        isWideScreen ? null : <TabBar activePath={getTabPath(state.routes[state.index]?.name)} />
      }
    />
  );
}
