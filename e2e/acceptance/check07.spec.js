const { pickUnits } = require('../purchasingSteps');
const { expect, test } = require('../support');

test('a transfer leaves the source when sent and reaches the destination when received', async ({
  app,
  shop,
}) => {
  const [variant] = (await shop.createProduct({ qty: 10 })).variants;
  const storeB = await shop.createStore();
  const getQuantities = () =>
    Promise.all([shop.getStockQty(variant), shop.getStockQty(variant, storeB)]);
  await app.signIn(shop.owner);
  await app.open('More');
  await app.getButton('Transfers').click();

  await app.getButton('New transfer').click();
  await pickUnits(app, 'Red S', 3);
  await app.getButton('Send 3 pcs').click();
  await expect(app.getByText('On the way')).toBeVisible();
  expect(await getQuantities()).toEqual([7, 0]);

  await app.getButton('Receive at Store B').click();
  await app.getButton('Receive 3 pcs').click();
  await expect(app.getByText('Arrived')).toBeVisible();
  expect(await getQuantities()).toEqual([7, 3]);
});
