const {
  addUnits,
  chooseCustomer,
  getLatestOrder,
  openCheckout,
  saveOrder,
} = require('../sellSteps');
const { expect, test } = require('../support');

test('a partly paid wholesale order adds to the balance and reduces the stock', async ({
  app,
  shop,
}) => {
  const product = await shop.createProduct({ qty: 10, colors: ['Red'], sizes: ['M', 'L'] });
  const customer = await shop.createCustomer();
  await app.signIn(shop.owner);

  await chooseCustomer(app, customer.name);
  await addUnits(app, { cell: 'Red M', qty: 4 });
  await openCheckout(app);
  await app.getByLabel('Paid').fill('100');
  await expect(app.getByTestId('save-order')).toHaveAccessibleName(
    'Save order, $200.00, $100.00 owed',
  );
  await saveOrder(app);

  expect(await getLatestOrder(shop)).toMatchObject({ total: '200.00', amount_owed: '100.00' });
  expect(await shop.api.get(`/customers/${customer.id}`)).toMatchObject({ balance: '100.00' });
  expect(await shop.getStockQty(product.variants[0])).toBe(6);
});
