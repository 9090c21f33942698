const { expect, test } = require('./support');

/** Sells 4 × 50.00 of Red S, out of 10, to a customer who pays `paid` in cash. Opens the order. */
async function openWholesaleOrder({ app, shop }, { paid }) {
  const product = await shop.createProduct({ qty: 10 });
  const customer = await shop.createCustomer();
  const [variant] = product.variants;
  const order = await shop.createOrder({
    customer_id: customer.id,
    tier: 'wholesale',
    lines: [{ variant_id: variant.id, qty: 4, unit_price: '50.00' }],
    payments: [{ amount: paid, method: 'cash' }],
  });
  await app.signIn(shop.owner);
  await app.open('OrderDetail', { orderId: order.id });
  const getBalance = async () => (await shop.api.get(`/customers/${customer.id}`)).balance;
  return { order, variant, getBalance };
}

async function pickReturnedUnits(app, unitCount) {
  await app.getByTestId('return-order').click();
  await app.getByTestId('return-line-TS-1').click();
  await app.getByTestId('cell-Red S').click({ clickCount: unitCount });
  await app.getByTestId('grid-done').click();
}

test('finds an order by its style and by its status', async ({ app, shop }) => {
  const dress = await shop.createProduct({ code: 'DR-1', name: 'Wrap Dress', qty: 1 });
  await shop.createOrder({
    lines: [{ variant_id: dress.variants[0].id, qty: 1, unit_price: '80.00' }],
    payments: [{ amount: '80.00', method: 'card' }],
  });
  await openWholesaleOrder({ app, shop }, { paid: '0' });
  await app.open('Orders');
  await expect(app.getByTestId('order-row')).toHaveCount(2);

  await app.getButton('Search').click();
  await app.getByTestId('order-search').fill('wrap');
  await expect(app.getByTestId('order-row')).toHaveText([/Walk-in.*A-1/]);

  await app.getButton('Close search').click();
  await app.getByTestId('status-filter').click();
  await app.page.getByRole('radio', { name: 'Still owed' }).click();
  await expect(app.getByTestId('order-row')).toHaveText([/Maya Boutique.*Owes \$200\.00/]);
});

test('adds a payment to an order', async ({ app, shop }) => {
  const { getBalance } = await openWholesaleOrder({ app, shop }, { paid: '100' });

  await app.getByTestId('add-payment').click();
  await app.getByTestId('payment-amount').fill('60');
  await app.getByTestId('save-payment').click();

  await expect(app.getByTestId('order-figure')).toHaveText('$40.00');
  expect(await getBalance()).toBe('40.00');
});

test('shows the refund before saving a return', async ({ app, shop }) => {
  const { variant, getBalance } = await openWholesaleOrder({ app, shop }, { paid: '100' });

  await pickReturnedUnits(app, 3);
  await expect(app.getByTestId('return-figure')).toHaveText('Refund$50.00');
  await app.getByTestId('save-return').click();

  await expect(app.getByText('Returned 3 pcs')).toBeVisible();
  expect(await getBalance()).toBe('0.00');
  expect(await shop.getStockQty(variant)).toBe(9);
});

test('ends an exchange in one figure', async ({ app, shop }) => {
  const dress = await shop.createProduct({ code: 'DR-1', wholesale_price: '70.00', qty: 1 });
  const { variant } = await openWholesaleOrder({ app, shop }, { paid: '200' });

  await pickReturnedUnits(app, 2);
  await app.getByTestId('add-exchange-items').click();
  await app.getByTestId('tile-DR-1').click();
  await app.getByTestId('cell-Red S').click();
  await app.getByTestId('grid-done').click();
  await app.getByTestId('picker-done').click();
  await expect(app.getByTestId('return-figure')).toHaveText('Refund$30.00');
  await app.getByTestId('save-return').click();

  await expect(app.getByText('Order A-2')).toBeVisible();
  expect(await shop.getStockQty(variant)).toBe(8);
  expect(await shop.getStockQty(dress.variants[0])).toBe(0);
});

test('says what to hand back before voiding', async ({ app, shop }) => {
  const { variant } = await openWholesaleOrder({ app, shop }, { paid: '120' });

  await app.getByTestId('void-order').click();
  await expect(app.getByTestId('void-outcome')).toContainText('Hand back · Cash$120.00');
  await app.getButton('Void order').click();

  await expect(app.getByText('Order voided')).toBeVisible();
  expect(await shop.getStockQty(variant)).toBe(10);
});

test('opens a copy at checkout after "Void and copy"', async ({ app, shop }) => {
  const { getBalance } = await openWholesaleOrder({ app, shop }, { paid: '0' });

  await app.getButton('Void and copy').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Void and copy' }).click();
  await app.getByTestId('save-order').click();

  await expect(app.getByText('Order A-2')).toBeVisible();
  expect(await getBalance()).toBe('200.00');
});

test('repeats an order with "Order again"', async ({ app, shop }) => {
  const { variant } = await openWholesaleOrder({ app, shop }, { paid: '0' });

  await app.getButton('Order again').click();
  await app.getByTestId('save-order').click();

  await expect(app.getByText('Order A-2')).toBeVisible();
  expect(await shop.getStockQty(variant)).toBe(2);
});

test('prints the receipt with the new balance', async ({ app, shop }) => {
  await openWholesaleOrder({ app, shop }, { paid: '120' });

  await app.getByTestId('print-order').click();

  expect((await app.readPrinted()).html).toMatch(
    /New balance<\/span><span class="number">\$80\.00/,
  );
});

test('shares the receipt as a PDF named after the order', async ({ app, shop }) => {
  await openWholesaleOrder({ app, shop }, { paid: '120' });

  await app.getButton('Share').click();

  expect((await app.readShared()).fileName).toContain('Order A-1');
});
