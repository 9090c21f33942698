const { addSupplier, pickUnits } = require('../purchasingSteps');
const { expect, test } = require('../support');

test('receiving a purchase order adds its units to stock', async ({ app, shop }) => {
  const [variant] = (await shop.createProduct()).variants;
  await app.signIn(shop.owner);
  await app.open('More');
  await app.getButton('Purchases').click();

  await app.getButton('New purchase').click();
  await addSupplier(app, 'Harbour Knits');
  await pickUnits(app, 'Red S', 10);
  await app.getButton('Save draft').click();
  await expect(app.getByText('Purchase PO-1')).toBeVisible();
  await app.getButton('Place order').click();
  await app.getButton('Receive goods').click();
  await app.getButton('Receive 10 pcs').click();

  await expect(app.getByText('10 received')).toBeVisible();
  expect(await shop.getStockQty(variant)).toBe(10);
  const moves = await shop.api.get('/stock-moves', { store: shop.store.id });
  expect(moves.items).toMatchObject([{ reason: 'purchase', delta: 10 }]);
});
