import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLayout } from '../component/common/useLayout';
import type { TabParams } from './routeTypes';
import { DashboardTab } from './tab/DashboardTab';
import { HoldersTab } from './tab/HoldersTab';
import { SettingsTab } from './tab/SettingsTab';
import { TemplatesTab } from './tab/TemplatesTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const isRail = useLayout() === 'tabletWide';
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
    >
      <Tabs.Screen name="Dashboard" component={DashboardTab} />
      <Tabs.Screen name="Holders" component={HoldersTab} />
      <Tabs.Screen name="Templates" component={TemplatesTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
