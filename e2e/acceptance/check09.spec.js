const { expect, test } = require('../support');
const { sellFirstVariant, waitForCachedStock } = require('../support/offline');

test('a sale saved in airplane mode reaches the server exactly once', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 5 });
  const listOrders = async () => (await shop.api.get('/orders', { store: shop.store.id })).items;
  await app.signIn(shop.owner);
  await waitForCachedStock(app, product);

  await app.setOffline(true);
  await sellFirstVariant(app, product);
  await app.getByTestId('new-sale').click();
  await expect(app.getByTestId('connection-banner')).toContainText('1 sale is waiting to sync');
  expect(await listOrders()).toEqual([]);

  await app.setOffline(false);

  await expect(app.getByTestId('connection-banner')).toBeHidden();
  expect(await listOrders()).toMatchObject([{ total: '80.00', status: 'paid' }]);
  expect(await shop.getStockQty(product.variants[0])).toBe(4);
});
