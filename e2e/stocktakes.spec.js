const { countFirstVariant, updateStock } = require('./stocktakeSteps');
const { expect, test } = require('./support');
const { enterAirplaneMode, leaveAirplaneMode, waitForCachedStock } = require('./support/offline');

async function resumeStocktake(app) {
  await app.open('Stocktakes');
  await app.getButton('All items').click();
  await expect(app.getByTestId('count-progress')).toBeVisible();
}

test('keeps an offline count and its time through a restart', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 10 });
  const variant = product.variants[0];
  await shop.api.post('/stocktakes', { store_id: shop.store.id });
  await app.signIn(shop.owner);
  await waitForCachedStock(app, product);
  await resumeStocktake(app);
  await enterAirplaneMode(app);

  await countFirstVariant(app, product, 9);
  await app.getButton('Review differences').click();
  await expect(app.getByText(/Offline –\stry again when connected/)).toBeVisible();
  await app.launch();
  await resumeStocktake(app);
  await expect(app.getByTestId('count-progress')).toContainText(/1 of 6 counted.*1 to upload/);
  await shop.createOrder({
    lines: [{ variant_id: variant.id, qty: 3, unit_price: '50.00' }],
    payments: [{ amount: '150.00', method: 'cash' }],
  });
  await leaveAirplaneMode(app);
  await app.getButton('Review differences').click();
  await updateStock(app);

  expect(await shop.getStockQty(variant)).toBe(6);
});

test('adds to a count from another device, and sets the rest to 0', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 10 });
  const stocktake = await shop.api.post('/stocktakes', { store_id: shop.store.id });
  await app.signIn(shop.owner);
  await resumeStocktake(app);
  await shop.api.patch(`/stocktakes/${stocktake.id}/lines`, {
    lines: [{ variant_id: product.variants[0].id, counted: 5 }],
  });
  await expect(app.getByTestId('count-progress')).toContainText('1 of 6 counted');

  await countFirstVariant(app, product, 3);
  await app.getButton('Add to the count').click();
  await app.getButton('Review differences').click();
  await app.page.getByRole('radio', { name: 'Not counted' }).click();
  await app.getButton('Set to 0').click();
  await app.getByTestId('zero-uncounted-dialog').getByRole('button', { name: 'Set to 0' }).click();
  await updateStock(app);

  expect(await shop.getStockQty(product.variants[0])).toBe(8);
  expect(await shop.getStockQty(product.variants[1])).toBe(0);
});
