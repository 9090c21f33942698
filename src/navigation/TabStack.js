import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTabRootName } from '../constants/navigation';
import { useRouteNames } from '../hooks/useHasRoute';
import { useLayout } from '../theme';
import { routes } from './routes';

const Stack = createNativeStackNavigator();

/** One tab's screen, and the routes that open above it with the tab bar still visible. */
export function TabStack({ route: { name: tabName } }) {
  const routeNames = useRouteNames();
  const insets = useSafeAreaInsets();
  const { isPhone } = useLayout();
  // The phone's tab bar has already taken the bottom inset.
  const contentInsets = useMemo(
    () => (isPhone ? { ...insets, bottom: 0 } : insets),
    [insets, isPhone],
  );
  const rootRoute = routes.find(route => route.name === tabName);
  const nestedRoutes = routes.filter(route => route.tab === tabName && routeNames.has(route.name));

  return (
    <SafeAreaInsetsContext value={contentInsets}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={getTabRootName(tabName)} component={rootRoute.component} />
        {nestedRoutes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </SafeAreaInsetsContext>
  );
}
