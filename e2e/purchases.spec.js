const { addSupplier, createPurchase, editUnits, pickUnits } = require('./purchasingSteps');
const { expect, test } = require('./support');

test('receives market goods in one step and updates the cost', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 5, colors: ['Red'], sizes: ['S', 'M'] });
  await app.signIn(shop.owner);
  await app.open('PurchaseForm');
  await addSupplier(app, 'Harbour Knits');
  await pickUnits(app, 'Red S', 30);

  await app.getByLabel('Cost per piece').fill('34');
  await app.getButton('Receive now').click();
  await expect(app.getByText('$33.00')).toBeVisible();
  await app.getButton('Update cost').click();

  await expect(app.getByText('You owe $1,020.00')).toBeVisible();
  expect(await shop.api.get(`/products/${product.id}`)).toMatchObject({ cost: '33.00' });
});

test('closes an order that arrived in part', async ({ app, shop }) => {
  const [variant] = (await shop.createProduct()).variants;
  const purchase = await createPurchase(shop, variant, { qty: 10, status: 'ordered' });
  await app.signIn(shop.owner);
  await app.open('PurchaseDetail', { purchaseId: purchase.id });

  await app.getButton('Receive goods').click();
  await editUnits(app, 'Red S', 6);
  await app.getButton('Receive 6 pcs').click();
  await expect(app.getByText('Partly received')).toBeVisible();
  await app.getButton('Close').click();
  await app.getButton('Close order').click();

  await expect(app.getByTestId('headline-figure')).toHaveText('$180.00');
  expect(await shop.getStockQty(variant)).toBe(6);
});

test('raises the order when more arrives than was ordered', async ({ app, shop }) => {
  const [variant] = (await shop.createProduct()).variants;
  const purchase = await createPurchase(shop, variant, { qty: 10, status: 'ordered' });
  await app.signIn(shop.owner);
  await app.open('PurchaseDetail', { purchaseId: purchase.id });
  await app.getButton('Receive goods').click();

  await app.getButton('Edit the order').click();
  await expect(app.getByText('Edit PO-1')).toBeVisible();
  await editUnits(app, 'Red S', 12);
  await app.getButton('Save').click();
  await app.getButton('Receive 12 pcs').click();

  await expect(app.getByText('12 received')).toBeVisible();
});

test('shares an order with its supplier', async ({ app, shop }) => {
  const [variant] = (await shop.createProduct({ name: '<b>Tee</b>' })).variants;
  const purchase = await createPurchase(shop, variant, { qty: 10, status: 'ordered' });
  await app.signIn(shop.owner);
  await app.open('PurchaseDetail', { purchaseId: purchase.id });

  await app.getButton('Send to supplier').click();
  await app.getButton('Share as PDF').click();

  const { html } = await app.readShared();
  expect(html).toContain('TS-1 · &lt;b&gt;Tee&lt;/b&gt;');
  expect(html).toContain('$300.00');
});

test('turns restock suggestions into a draft order', async ({ app, shop }) => {
  await shop.createProduct({ qty: 1, reorder_point: 3 });
  await app.signIn(shop.owner);
  await app.open('Restock');

  await app.page.getByRole('checkbox', { name: 'Pocket Tee' }).click();
  await app.getButton('Order 1 style').click();
  await addSupplier(app, 'Harbour Knits');
  await app.getButton('Save draft').click();

  await expect(app.getByText('Purchase PO-1')).toBeVisible();
  expect((await shop.api.get('/purchases')).items).toMatchObject([
    { status: 'draft', qty_ordered: 30 },
  ]);
});

test('adds a new style from inside the picker', async ({ app, shop }) => {
  await shop.createProduct();
  await app.signIn(shop.owner);
  await app.open('PurchaseForm');
  await app.getByTestId('add-styles').click();

  await app.getButton('New style').click();
  await app.getByLabel('Name (optional)').fill('Canvas Tote');
  await app.getByLabel('Retail').fill('15');
  await app.getButton('Save style').click();
  await app.getByTestId('grid-quantity').fill('24');
  await app.getByTestId('grid-done').click();

  await expect(app.getButton('Canvas Tote TS-2 · 24 pcs')).toBeVisible();
});
