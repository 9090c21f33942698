const { countFirstVariant, updateStock } = require('../stocktakeSteps');
const { expect, test } = require('../support');

test('check 8: counting 5 where 6 are expected records −1 and leaves 5', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 6 });
  const variant = product.variants[0];
  await app.signIn(shop.owner);
  await app.open('More');
  await app.getButton('Stocktake').click();
  await app.getButton('New stocktake').click();
  await app.getButton('Start counting').click();
  await expect(app.getByTestId('count-progress')).toBeVisible();

  await countFirstVariant(app, product, 5);
  await app.getButton('Review differences').click();
  await expect(app.getByTestId('stocktake-line')).toContainText('Red · S65−1');
  await updateStock(app);

  const { items } = await shop.api.get('/stock-moves', {
    store: shop.store.id,
    variant: variant.id,
  });
  expect(items[0]).toMatchObject({ reason: 'stocktake', delta: -1 });
  expect(await shop.getStockQty(variant)).toBe(5);
});
