import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import { HOME_ROUTE_NAME, TAB_NAMES } from '../constants/navigation';
import { RouteNamesContext } from '../context/RouteNamesContext';
import { useStores } from '../context/StoresContext';
import { useTheme } from '../theme';
import { HomeTabs } from './HomeTabs';
import { RailLayout } from './RailLayout';
import { routes } from './routes';

const Stack = createNativeStackNavigator();

const renderLayout = props => <RailLayout {...props} />;

export const AppNavigator = observer(function AppNavigator({ navigationRef }) {
  const { session } = useStores();
  const { navigationTheme } = useTheme();
  const allowedRoutes = routes.filter(route => session.hasAccess(route.access));
  const joinedNames = allowedRoutes.map(route => route.name).join();
  const routeNames = useMemo(() => new Set(joinedNames.split(',')), [joinedNames]);
  const hasHome = session.hasAccess('member');

  return (
    <RouteNamesContext value={routeNames}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <Stack.Navigator layout={renderLayout} screenOptions={{ headerShown: false }}>
          {/* A change of membership closes every screen, those of any signed-in user included. */}
          <Stack.Group navigationKey={hasHome ? session.member.id : 'no-home'}>
            {hasHome && <Stack.Screen name={HOME_ROUTE_NAME} component={HomeTabs} />}
            {allowedRoutes
              .filter(route => !TAB_NAMES.includes(route.name))
              .map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </RouteNamesContext>
  );
});
