const { expect, test } = require('./support');

async function openDebtor({ app, shop }) {
  const customer = await shop.createCustomer({ opening_balance: '300.00' });
  await app.signIn(shop.owner);
  await app.open('CustomerDetail', { customerId: customer.id });
  await expect(app.getByTestId('customer-balance')).toHaveText('$300.00');
  return customer;
}

async function recordPayment(app, amount) {
  await app.getButton('Record payment').click();
  await app.getByLabel('Amount received').fill(amount);
  await app.getButton('Save payment').click();
}

test('adds a customer and corrects a mistyped opening balance', async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('Customers');
  await expect(app.getByText('No customers')).toBeVisible();
  await app.getButton('Add customer').click();
  await app.getByLabel('Name').fill('Lee & Sons');
  await app.getByLabel('Opening balance').fill('5000');
  await app.getButton('Save customer').click();
  await expect(app.getByTestId('customer-balance')).toHaveText('$5,000.00');

  await app.getButton('Edit').click();
  await app.getByLabel('Opening balance').fill('500');
  await app.getButton('Save customer').click();

  await expect(app.getByTestId('customer-balance')).toHaveText('$500.00');
  await expect(app.getByText('Old debt corrected')).toBeVisible();
});

test('prints the receipt of an offline payment, which then syncs once', async ({ app, shop }) => {
  const customer = await openDebtor({ app, shop });
  await app.setOffline(true);

  await recordPayment(app, '100');
  await expect(app.getByText('Waiting to sync')).toBeVisible();
  await app.getButton('Print receipt').click();
  const { html } = await app.readPrinted();
  await app.setOffline(false);

  expect(html).toContain('$200.00');
  expect(html).toContain('Balance as last synced');
  await expect(app.getByText('Recorded')).toBeVisible();
  expect(await shop.api.get(`/customers/${customer.id}`)).toMatchObject({ balance: '200.00' });
});

test('voids a mistyped payment', async ({ app, shop }) => {
  await openDebtor({ app, shop });
  await recordPayment(app, '250');

  await app.getButton('Void').click();
  await app.getButton('Void it').click();

  await expect(app.getByText('Voided')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getByTestId('customer-balance')).toHaveText('$300.00');
});

test('writes off part of a debt', async ({ app, shop }) => {
  await openDebtor({ app, shop });

  await app.getButton('Write off debt').click();
  await app.getByLabel('Amount to write off').fill('20');
  await app.getButton('Write it off').click();

  await expect(app.getByTestId('customer-balance')).toHaveText('$280.00');
});

test('prints every debtor’s statement in one job, oldest debt first', async ({ app, shop }) => {
  await shop.createCustomer({ name: 'Anh', opening_balance: '10.00' });
  await shop.createCustomer({ name: 'Paid Up' });
  await shop.createCustomer({
    name: 'Zoe',
    opening_balance: '20.00',
    opening_balance_date: '2020-01-01',
  });
  await app.signIn(shop.owner);
  await app.open('Customers');
  await app.getButton('Collect debts').click();

  await app.getButton('Print 2 statements').click();

  const { html } = await app.readPrinted();
  expect(html.match(/Anh|Paid Up|Zoe/g)).toEqual(['Zoe', 'Anh']);
});
