import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { AppProviders } from '../AppProviders';
import { HOME_ROUTE_NAME } from '../constants/navigation';
import { RouteNamesContext } from '../context/RouteNamesContext';
import { routes } from '../navigation/routes';
import { createTestStores } from './createTestStores';

const Stack = createNativeStackNavigator();
const TESTED_ROUTE_NAME = 'ScreenUnderTest';

const BlankScreen = () => null;

/**
 * Renders one screen above a blank Home, with the options of `createTestStores`. Every other route
 * is blank: assert on `navigation.getCurrentRoute()`. `prepare(app)` runs before the first render.
 */
export async function renderScreen(Component, { params, prepare, ...options } = {}) {
  const app = await createTestStores(options);
  await prepare?.(app);
  const { stores, deviceAdapters } = app;
  const navigation = createNavigationContainerRef();
  const routeNames = routes
    .filter(route => stores.session.hasAccess(route.access))
    .map(route => route.name);
  const initialState = {
    index: 1,
    routes: [{ name: HOME_ROUTE_NAME }, { name: TESTED_ROUTE_NAME, params }],
  };

  render(
    <AppProviders stores={stores} deviceAdapters={deviceAdapters}>
      <RouteNamesContext value={new Set(routeNames)}>
        <NavigationContainer ref={navigation} initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {[HOME_ROUTE_NAME, ...routeNames].map(name => (
              <Stack.Screen key={name} name={name} component={BlankScreen} />
            ))}
            <Stack.Screen name={TESTED_ROUTE_NAME} component={Component} />
          </Stack.Navigator>
        </NavigationContainer>
      </RouteNamesContext>
    </AppProviders>,
  );
  // Lets the effects that resolve a promise on mount finish inside act().
  await act(async () => {});
  return { ...app, navigation };
}
