const { expect, test } = require('../support');

test('a debt payment clears the balance and shows in the cash journal', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 10 });
  const customer = await shop.createCustomer();
  await shop.createOrder({
    customer_id: customer.id,
    tier: 'wholesale',
    lines: [{ variant_id: product.variants[0].id, qty: 4, unit_price: '50.00' }],
    payments: [{ amount: '100.00', method: 'cash' }],
  });
  await app.signIn(shop.owner);
  await app.open('More');
  await app.getButton('Customers').click();
  await app.getButton('Maya Boutique').click();
  await expect(app.getByTestId('customer-balance')).toHaveText('$100.00');

  await app.getButton('Record payment').click();
  await app.getByLabel('Amount received').fill('100');
  await app.getButton('Save payment').click();

  await expect(app.getByText('Recorded')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getByTestId('customer-balance')).toHaveText('$0.00');
  await app.open('CashJournal');
  await expect(app.getButton('Debt payment')).toContainText('Maya Boutique');
  await expect(app.getButton('Debt payment')).toContainText('+$100.00');
  await expect(app.getByTestId('cash-balance')).toHaveText('$200.00');
});
