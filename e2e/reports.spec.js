const { expect, test } = require('./support');

test.beforeEach(async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 5 });
  await shop.createProduct({ code: 'SK-1', name: 'Pleated Skirt', qty: 1 });
  const customer = await shop.createCustomer();
  await shop.createOrder({
    customer_id: customer.id,
    lines: [{ variant_id: product.variants[1].id, qty: 3, unit_price: '70.00' }],
  });
  await app.signIn(shop.owner);
  await app.open('Reports');
});

test('prints the daily report', async ({ app }) => {
  await app.getButton('Print report').click();

  const { html } = await app.readPrinted();
  expect(html).toContain('Daily report');
  expect(html).toContain('$210.00');
});

test('breaks a best seller down by size', async ({ app }) => {
  await app.getButton('Pocket Tee').click();

  await expect(app.getByTestId('sales-by-size')).toContainText('S0M3L0');
});

test('ranks customers by sales', async ({ app }) => {
  await app.getButton('Sales by customer').click();

  await expect(app.getButton('Maya Boutique')).toContainText('$210.00');
});

test("shows a clerk's price cuts", async ({ app }) => {
  await app.getButton('Sales by clerk').click();

  await expect(app.getByText('Price cuts').locator('..')).toContainText('$30.00');
});

test('lists a style that has not sold as slow stock', async ({ app }) => {
  await app.getButton('Slow stock').click();

  await expect(app.getButton('Pleated Skirt')).toContainText('Never sold');
});
