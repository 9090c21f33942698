const { createPurchase, editUnits } = require('./purchasingSteps');
const { expect, test } = require('./support');

test('pays part of a new supplier’s opening balance', async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('Suppliers');
  await app.getButton('Add supplier').click();
  await app.getByLabel('Name').fill('Harbour Knits');
  await app.getByLabel('Opening balance').fill('500');
  await app.getButton('Save supplier').click();
  await app.getButton('Harbour Knits').click();

  await app.getButton('Pay supplier').click();
  await app.getByLabel('Amount').fill('200');
  await app.getButton('Record payment').click();

  await expect(app.getByTestId('headline-figure')).toHaveText('$300.00');
  const journal = await shop.api.get('/cash-entries', { store: shop.store.id });
  expect(journal.items).toMatchObject([{ kind: 'supplier_payment', amount: '-200.00' }]);
});

test('returns goods to a supplier', async ({ app, shop }) => {
  const [variant] = (await shop.createProduct()).variants;
  const purchase = await createPurchase(shop, variant, { qty: 10, status: 'received' });
  await app.signIn(shop.owner);
  await app.open('SupplierDetail', { supplierId: purchase.supplier_id });

  await app.getButton('Return goods').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'PO-1' }).click();
  await editUnits(app, 'Red S', 4);
  await app.getButton('Return 4 pcs').click();

  await expect(app.getByTestId('headline-figure')).toHaveText('$180.00');
  expect(await shop.getStockQty(variant)).toBe(6);
});

test('deletes a supplier that was added by mistake', async ({ app, shop }) => {
  await shop.api.post('/suppliers', { name: 'Harbour Knits' });
  await app.signIn(shop.owner);
  await app.open('Suppliers');
  await app.getButton('Harbour Knits').click();
  await app.getButton('Edit').click();

  await app.getButton('Delete supplier').click();
  await app.getButton(/^Delete$/).click();

  await expect(app.getByText('No suppliers yet')).toBeVisible();
});
