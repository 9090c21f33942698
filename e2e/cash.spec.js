const { expect, test } = require('./support');

test('a day close records the shortage after a cash in', async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('CashJournal');
  await app.getButton('Cash in / out').click();
  await app.getByLabel('Amount').fill('200');
  await app.getButton('Record cash in').click();
  await expect(app.getByTestId('cash-balance')).toHaveText('$200.00');

  await app.getButton('Day close').click();
  await app.getByLabel('Cash counted').fill('195');
  await app.getButton('Close the day').click();
  await app.getButton('Record it').click();

  await expect(app.getByText('Earlier closes')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('Day close difference')).toContainText('−$5.00');
  await expect(app.getByTestId('cash-balance')).toHaveText('$195.00');
});

test('a journal filtered by method opens the order of an entry', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 1 });
  await shop.createOrder({
    lines: [{ variant_id: product.variants[0].id, qty: 1, unit_price: '80.00' }],
    payments: [
      { amount: '30.00', method: 'cash' },
      { amount: '50.00', method: 'card' },
    ],
  });
  await app.signIn(shop.owner);
  await app.open('CashJournal');

  await app.getButton('Method').click();
  await app.getByText('Card').click();
  await expect(app.getByTestId('cash-balance')).toHaveText('$50.00');
  await app.getButton('Sale A-1').click();

  await expect(app.getByText('Order A-1')).toBeVisible();
});
