const { expect, test } = require('../support');

test('a printed statement has the orders, payments and closing balance', async ({
  app,
  shop,
  context,
}) => {
  const product = await shop.createProduct({ qty: 10 });
  const customer = await shop.createCustomer();
  await shop.createOrder({
    customer_id: customer.id,
    tier: 'wholesale',
    lines: [{ variant_id: product.variants[0].id, qty: 4, unit_price: '50.00' }],
    payments: [{ amount: '80.00', method: 'transfer' }],
  });
  await app.signIn(shop.owner);
  await app.open('More');
  await app.getButton('Customers').click();
  await app.getButton('Maya Boutique').click();
  await app.getButton('Statement').click();

  await app.getButton('Print').click();

  const printout = await context.newPage();
  await printout.setContent((await app.readPrinted()).html);
  await expect(printout.locator('tbody tr')).toHaveText([
    /Opening balance\s+0\.00/,
    /Order A-1\s+4 pcs\s+200\.00\s+200\.00/,
    /Payment\s+Transfer · A-1\s+80\.00\s+120\.00/,
    /Closing balance on .+\s+200\.00\s+80\.00\s+120\.00/,
  ]);
});
