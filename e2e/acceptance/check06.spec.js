const { expect, test } = require('../support');

const COST_OR_PROFIT = /cost|profit|37\.13|74\.26|25\.74/i;

test('a clerk without view_cost sees no cost, profit or reports tab', async ({
  app,
  page,
  shop,
}) => {
  const product = await shop.createProduct({ cost: '37.13', qty: 10 });
  const order = await shop.createOrder({
    lines: [{ variant_id: product.variants[0].id, qty: 2, unit_price: '50.00' }],
    payments: [{ amount: '100.00', method: 'cash' }],
  });
  // With edit_products the clerk can open the one form that has a cost field.
  await app.signIn(await shop.createMember({ permissions: ['edit_products'] }));

  await expect(app.getByTestId('tab-Reports')).toHaveCount(0);

  await app.open('StockDetail', { productId: product.id });
  await expect(app.getByText('Red').first()).toBeVisible();
  await app.open('ProductForm', { productId: product.id });
  await expect(app.getByLabel('Retail')).toBeVisible();
  await expect(app.getByLabel('Cost')).toHaveCount(0);
  await app.open('OrderDetail', { orderId: order.id });
  await expect(app.getByTestId('order-total')).toBeVisible();

  // The screens lower in the stack are still in the page, so this covers all three.
  await expect(page.locator('#root')).not.toContainText(COST_OR_PROFIT);
});
