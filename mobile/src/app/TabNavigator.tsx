import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MapPage } from '@/pages/map';
import { PlansPage } from '@/pages/plans';
import { SettingsPage } from '@/pages/settings';
import { SimulatorPage } from '@/pages/simulator';
import { TracksPage } from '@/pages/tracks';
import type { TabRoutes } from '@/shared/navigation';
import { FloatingTabBar, Icon } from '@/shared/ui';

import { PageErrorBoundary } from './PageErrorBoundary';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Plans: 'paper-plane',
  Tracks: 'git-network',
  Map: 'map',
  Simulator: 'desktop',
  Settings: 'settings',
} as const;

function createTabOptions(routeName: keyof TabRoutes): BottomTabNavigationOptions {
  const icon = TAB_ICONS[routeName];
  return {
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size="xl"
        color={focused ? 'accent' : 'quiet'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={({ route }) => createTabOptions(route.name)}
      screenLayout={PageErrorBoundary}
    >
      <Tab.Screen name="Plans" component={PlansPage} />
      <Tab.Screen name="Tracks" component={TracksPage} />
      <Tab.Screen name="Map" component={MapPage} />
      <Tab.Screen name="Simulator" component={SimulatorPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
