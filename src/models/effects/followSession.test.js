import { waitFor } from '@testing-library/react-native';

import { buildOrderRequest, buildProduct } from '../../testing/builders';
import { createTestStores } from '../../testing/createTestStores';

const product = buildProduct({ thumbnail_paths: ['/photos/hoodie.jpg'] });

async function startAppWithCart() {
  const app = await createTestStores({ products: [product], isOnline: false });
  app.stores.cart.current.setQuantities(product.id, { [product.variants[0].id]: 3 });
  return app;
}

test('the cart survives the app being killed', async () => {
  const app = await startAppWithCart();

  const { stores } = await app.restart({ isOnline: false });

  expect(stores.cart.current.totals.unitCount).toBe(3);
});

test('a cart that was already queued is not offered again', async () => {
  const app = await startAppWithCart();
  const { cart, queue } = app.stores;
  await queue.submitOrder(buildOrderRequest(product, { client_uuid: cart.clientUuid }));

  const { stores } = await app.restart({ isOnline: false });

  expect(stores.cart.current.isEmpty).toBe(true);
});

test("a member's cart returns when they sign in again", async () => {
  const { stores, deviceAdapters } = await startAppWithCart();
  stores.session.signOut();
  deviceAdapters.connectivity.setConnected(true);

  await stores.session.startSession('next-token');

  await waitFor(() => expect(stores.cart.current.totals.unitCount).toBe(3));
});

test('thumbnails are preloaded for use offline', async () => {
  const { imageCache } = (await createTestStores({ products: [product] })).deviceAdapters;

  await waitFor(() =>
    expect(imageCache.preload).toHaveBeenCalledWith([
      { uri: 'https://shop.test/photos/hoodie.jpg' },
    ]),
  );
});
