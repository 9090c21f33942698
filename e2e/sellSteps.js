const { expect } = require('./support');

// Steps on the Sell tab that work in the phone and the tablet layout.

async function chooseCustomer(app, name) {
  await app.getByTestId('customer-select').click();
  await app.getButton(name).click();
}

/** Adds `qty` units of one cell, such as "Red M", by tapping it. */
async function addUnits(app, { code = 'TS-1', cell = 'Red M', qty = 1 } = {}) {
  await app.getByTestId(`tile-${code}`).click();
  for (let tapCount = 0; tapCount < qty; tapCount += 1) {
    await app.getByTestId(`cell-${cell}`).click();
  }
  await app.getByTestId('grid-done').click();
}

/** A tablet shows the checkout beside the grid, and has no cart bar. */
async function openCheckout(app) {
  const cartBar = app.getByTestId('cart-bar');
  await expect(cartBar.or(app.getByTestId('save-order'))).toBeVisible();
  if (await cartBar.isVisible()) {
    await cartBar.click();
  }
}

async function saveOrder(app) {
  await app.getByTestId('save-order').click();
  await expect(app.getButton('New sale')).toBeVisible();
}

/** Waits until the server has an order in the shop's store, and returns the latest in full. */
async function getLatestOrder(shop) {
  const listOrders = async () => (await shop.api.get('/orders', { store: shop.store.id })).items;
  await expect.poll(listOrders).not.toEqual([]);
  const [{ id }] = await listOrders();
  return shop.api.get(`/orders/${id}`);
}

module.exports = { addUnits, chooseCustomer, getLatestOrder, openCheckout, saveOrder };
