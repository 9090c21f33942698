import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TAB_NAMES } from '../constants/navigation';
import { useRouteNames } from '../hooks/useHasRoute';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function HomeTabs() {
  const routeNames = useRouteNames();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TAB_NAMES.filter(name => routeNames.has(name)).map(name => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
