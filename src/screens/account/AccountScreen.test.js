import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrderRequest, buildProduct, createTestId } from '../../testing/builders';
import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { buildStocktake } from '../../testing/stocktakeBuilders';
import { AccountScreen } from './AccountScreen';

test('warns about waiting sales before signing out', async () => {
  const product = buildProduct();
  await renderScreen(AccountScreen, {
    isOnline: false,
    products: [product],
    prepare: ({ stores }) => stores.queue.submitOrder(buildOrderRequest(product)),
  });

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText(/1 entry has not reached the server/)).toBeOnTheScreen();
});

test('warns about stocktake counts that are not uploaded before signing out', async () => {
  const stocktake = buildStocktake();
  await renderScreen(AccountScreen, {
    isOnline: false,
    async prepare({ stores }) {
      await stores.counts.trackStocktake(stocktake);
      const counts = stores.counts.getCounts(stocktake);
      counts.record({ [createTestId()]: 4 });
      await counts.synchronize();
    },
  });

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText(/1 stocktake count has not been uploaded/)).toBeOnTheScreen();
});

test('stays signed in after a wrong current password', async () => {
  const refusal = errorResponse(401, 'invalid_credentials', [{ field: 'password' }]);
  const { stores } = await renderScreen(AccountScreen, {
    responses: { 'POST /me/password': refusal },
  });
  fireEvent.press(screen.getByText('Change password'));

  fireEvent.changeText(await screen.findByLabelText('Current password'), 'wrong');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a different password');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('This is not your password')).toBeOnTheScreen();
  expect(stores.session.isSignedIn).toBe(true);
});

test('deletes no business until its name is typed', async () => {
  const { server } = await renderScreen(AccountScreen);
  fireEvent.press(screen.getByText('Delete account'));

  fireEvent.changeText(await screen.findByLabelText('Current password'), 'correct horse');
  fireEvent.press(screen.getByText('Delete for good'));

  expect(await screen.findByText('Type "Juniper Apparel"')).toBeOnTheScreen();
  expect(server.getRequests('POST /me/delete')).toEqual([]);
});
