const {
  addUnits,
  chooseCustomer,
  getLatestOrder,
  openCheckout,
  saveOrder,
} = require('./sellSteps');
const { expect, test } = require('./support');

test('one tap applies the price that the customer last paid, also offline', async ({
  app,
  shop,
}) => {
  const product = await shop.createProduct({ qty: 10 });
  const customer = await shop.createCustomer();
  const lines = [{ variant_id: product.variants[0].id, qty: 1, unit_price: '47.50' }];
  await shop.createOrder({ customer_id: customer.id, tier: 'wholesale', lines });
  await app.signIn(shop.owner);
  await chooseCustomer(app, customer.name);
  await app.getByTestId('tile-TS-1').click();
  const lastPrice = app.getButton('Last sold to this customer at $47.50');
  await lastPrice.waitFor();
  await app.setOffline(true);

  await lastPrice.click();
  await app.getByTestId('cell-Red M').click();

  await expect(app.getByTestId('grid-done')).toContainText('$47.50');
});

test('a payment is split across methods', async ({ app, shop }) => {
  await shop.createProduct({ qty: 10 });
  await app.signIn(shop.owner);
  await addUnits(app);
  await openCheckout(app);

  await app.getButton('Split payment').click();
  await app.getByTestId('payment-amount-0').fill('30');
  await saveOrder(app);

  expect((await getLatestOrder(shop)).payments).toMatchObject([
    { method: 'transfer', amount: '50.00' },
    { method: 'cash', amount: '30.00' },
  ]);
});

test('money above the total goes to old debt as a separate payment', async ({ app, shop }) => {
  await shop.createProduct({ qty: 10 });
  const customer = await shop.createCustomer({ opening_balance: '300.00' });
  await app.signIn(shop.owner);
  await chooseCustomer(app, customer.name);
  await addUnits(app);
  await openCheckout(app);

  await app.getByLabel('Paid').fill('170');
  await app.getByText('Put $120.00 towards old debt').click();
  await saveOrder(app);

  await expect(app.getByText('Order saved, plus $120.00 towards old debt')).toBeVisible();
  expect(await getLatestOrder(shop)).toMatchObject({ paid: '50.00' });
  await expect
    .poll(() => shop.api.get(`/customers/${customer.id}`))
    .toMatchObject({ balance: '180.00' });
});

test('a held cart is resumed after another sale and a restart', async ({ app, shop }) => {
  await shop.createProduct({ qty: 10 });
  const customer = await shop.createCustomer();
  await app.signIn(shop.owner);
  await chooseCustomer(app, customer.name);
  await addUnits(app, { qty: 3 });
  await openCheckout(app);
  await app.getByText('Hold').click();
  await addUnits(app);
  await openCheckout(app);
  await saveOrder(app);
  await app.launch();

  await app.getButton('1 order on hold').click();
  await app.getButton(`Resume, ${customer.name}`).click();

  await expect(app.getByTestId('cart-bar')).toHaveAccessibleName(
    'Checkout, $150.00, 1 style · 3 pcs',
  );
});

test('an order past the credit limit is saved after a confirmation', async ({ app, shop }) => {
  await shop.createProduct({ qty: 10 });
  const customer = await shop.createCustomer({ credit_limit: '80.00' });
  await app.signIn(shop.owner);
  await chooseCustomer(app, customer.name);
  await addUnits(app, { qty: 2 });
  await openCheckout(app);
  await expect(app.getByText('$20.00 over the credit limit of $80.00')).toBeVisible();

  await app.getByTestId('save-order').click();
  await app.getButton('Save anyway').click();

  expect(await getLatestOrder(shop)).toMatchObject({ amount_owed: '100.00' });
});

test('a customer added offline is sold to on account', async ({ app, shop }) => {
  await shop.createProduct({ qty: 10 });
  await app.signIn(shop.owner);
  await addUnits(app);
  await app.setOffline(true);

  await app.getByTestId('customer-select').click();
  await app.getButton('New customer').click();
  await app.getByLabel('Name').fill('Kofi Menswear');
  await app.getByLabel('Usual prices').getByText('Wholesale').click();
  await app.getButton('Add to this order').click();
  await openCheckout(app);
  await saveOrder(app);
  await app.setOffline(false);

  expect(await getLatestOrder(shop)).toMatchObject({
    customer_name: 'Kofi Menswear',
    amount_owed: '50.00',
  });
});

test('a style added from the Sell tab is sold at once', async ({ app, shop, photo }) => {
  await shop.createProduct();
  await app.signIn(shop.owner);
  await app.getByTestId('tile-TS-1').waitFor();

  await app.getButton('Add style').click();
  await app.chooseFile(app.getButton('Add photo'), photo);
  await app.getByLabel('Retail').fill('49');
  await app.getButton('Black').click();
  await app.getByTestId('grid-quantity').fill('6');
  await app.getButton('Save style').click();
  await app.getButton('Black, 6 left').click();
  await app.getByTestId('grid-done').click();
  await openCheckout(app);
  await saveOrder(app);

  expect(await getLatestOrder(shop)).toMatchObject({ total: '49.00' });
});

test('a failing line is fixed by correcting the stock', async ({ app, shop }) => {
  await shop.createProduct({ qty: 1 });
  await app.signIn(shop.owner);
  await addUnits(app, { qty: 2 });
  await openCheckout(app);
  await expect(app.getByText('Only 1 left in Red M')).toBeVisible();

  await app.getButton('Stock is wrong?').click();
  await app.getButton('Update stock').click();
  await saveOrder(app);

  expect(await getLatestOrder(shop)).toMatchObject({ unit_count: 2 });
});
