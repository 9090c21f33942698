import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { AppProviders } from '../AppProviders';
import { buildMember, buildStore } from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';
import { AppNavigator } from './AppNavigator';

async function renderApp(options) {
  const { stores, deviceAdapters } = await createTestStores(options);
  const navigation = createNavigationContainerRef();
  render(
    <AppProviders stores={stores} deviceAdapters={deviceAdapters}>
      <AppNavigator navigationRef={navigation} />
    </AppProviders>,
  );
  await act(async () => {});
  return { stores, navigation };
}

test.each([
  ['a signed-out user', { isSignedIn: false }, 'SignIn'],
  ['a user without a business', { member: null }, 'CreateBusiness'],
  [
    'a clerk whose only store is deactivated',
    { member: buildMember({ role: 'clerk' }), stores: [buildStore({ active: false })] },
    'NoStore',
  ],
  ['a member who is offline', { isOnline: false }, 'SellRoot'],
])('%s starts on the first route that they have', async (_, options, expected) => {
  const { navigation } = await renderApp(options);

  expect(navigation.getCurrentRoute().name).toBe(expected);
});

test('a clerk has no route that needs a permission', async () => {
  const { navigation } = await renderApp({
    member: buildMember({ role: 'clerk', permissions: [] }),
  });

  expect(navigation.getRootState().routeNames).not.toContain('Staff');
  expect(screen.queryByTestId('tab-Reports')).not.toBeOnTheScreen();
});

test("signing out closes a member's open screens", async () => {
  const { stores, navigation } = await renderApp();
  await act(async () => navigation.navigate('Settings'));

  await act(async () => stores.session.signOut());

  expect(navigation.getRootState().routes).toMatchObject([{ name: 'SignIn' }]);
});
