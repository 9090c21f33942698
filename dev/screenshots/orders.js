const { scene, stateScene } = require('./support');

/** Returns the latest order of the demo stall that `isMatch` accepts. */
async function findOrder(demo, query, isMatch = () => true) {
  const { items } = await demo.api.get('/orders', { store: demo.store.id, limit: 200, ...query });
  return items.find(isMatch);
}

const findPartlyPaidOrder = demo =>
  findOrder(demo, { status: 'open' }, order => order.paid !== '0.00' && order.unit_count > 8);

async function openOrder(app, order, params) {
  await app.open('OrderDetail', { orderId: order.id, ...params });
  await app.getByTestId('order-figure').waitFor();
}

async function returnEverything({ app, t }, order) {
  await app.open('ReturnOrder', { orderId: order.id });
  await app.getButton(t('orders:return.selectAll')).click();
  await app.getByTestId('return-figure').waitFor();
}

scene('list', async ({ app, page }) => {
  await app.open('Orders');
  await app.getByTestId('order-row').first().waitFor();
  if (page.viewportSize().width >= 960) {
    await app.getByTestId('order-row').nth(1).click();
  }
});

scene('detail', async ({ app, demo }) => openOrder(app, await findPartlyPaidOrder(demo)));

scene('new-sale', async ({ app, demo }) => {
  const order = await findOrder(demo, { status: 'paid' }, ({ unit_count }) => unit_count === 1);
  await openOrder(app, order, { isNewSale: true, changeDue: '15.00' });
});

scene('add-payment', async ({ app, demo }) => {
  await openOrder(app, await findPartlyPaidOrder(demo));
  await app.getByTestId('add-payment').click();
});

scene('void', async ({ app, demo }) => {
  await openOrder(app, await findPartlyPaidOrder(demo));
  await app.getByTestId('void-order').click();
  await app.getByTestId('void-outcome').waitFor();
});

scene('return', async ({ app, demo, t }) =>
  returnEverything({ app, t }, await findPartlyPaidOrder(demo)),
);

scene('exchange', async ({ app, page, demo, t }) => {
  const order = await findOrder(demo, { status: 'paid' }, ({ unit_count }) => unit_count === 1);
  await returnEverything({ app, t }, order);
  await app.getByTestId('add-exchange-items').click();
  await page
    .getByRole('dialog')
    .getByTestId(/^tile-/)
    .first()
    .click();
  await app
    .getByTestId(/^cell-/)
    .first()
    .click();
  await app.getByTestId('grid-done').click();
  await app.getByTestId('picker-done').click();
});

stateScene('return-grid', async ({ app, demo }) => {
  await app.open('ReturnOrder', { orderId: (await findPartlyPaidOrder(demo)).id });
  await app
    .getByTestId(/^return-line/)
    .first()
    .click();
});

stateScene('detail-voided', async ({ app, demo }) =>
  openOrder(app, await findOrder(demo, { status: 'voided' })),
);

stateScene('detail-returned', async ({ app, demo }) => {
  const { items } = await demo.api.get('/orders', { store: demo.store.id });
  const orders = await Promise.all(items.map(({ id }) => demo.api.get(`/orders/${id}`)));
  await openOrder(
    app,
    orders.find(order => order.returns.length > 0),
  );
});

stateScene('detail-loading', async ({ app, demo, network }) => {
  const order = await findPartlyPaidOrder(demo);
  await network.stall(`/orders/${order.id}`);
  await app.open('OrderDetail', { orderId: order.id });
});

stateScene('list-loading', async ({ app, network }) => {
  await network.stall('/orders');
  await app.open('Orders');
});

stateScene('list-empty', async ({ app, network }) => {
  await network.respond('/orders', { items: [], next_cursor: null });
  await app.open('Orders');
});

stateScene('list-error', async ({ app, network, t }) => {
  await network.fail('/orders');
  await app.open('Orders');
  await app.getButton(t('common:retry')).waitFor();
});

stateScene('list-offline', async ({ app }) => {
  await app.setOffline(true);
  await app.open('Orders');
  await app.getByTestId('order-row').first().waitFor();
});

stateScene('list-clerk', ({ app }) => app.open('Orders'), { role: 'clerk' });
