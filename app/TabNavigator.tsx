import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParams } from '@/src/navigation/routes';
import { TabBar } from './TabBar';
import { TABS, type TabName } from './tabs';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { component }]) => (
        <Tab.Screen key={name} name={name as TabName} component={component} />
      ))}
    </Tab.Navigator>
  );
}
