const { scene, stateScene } = require('./support');

/** Sells one unit of the first style in the grid while offline, and returns to the Sell tab. */
async function sellOffline({ app, t }) {
  await app
    .getByTestId(/^tile-/)
    .first()
    .click();
  await app
    .getByTestId(/^cell-/)
    .nth(1)
    .click();
  await app.getByTestId('grid-done').click();
  await app.getByTestId('cart-bar').or(app.getByTestId('save-order')).waitFor();
  if (await app.getByTestId('cart-bar').isVisible()) {
    await app.getByTestId('cart-bar').click();
  }
  await app.getByTestId('save-order').click();
  await app.getByTestId('new-sale').click();
}

/** Leaves one rejected and one waiting sale on the device. Neither reaches the demo shop. */
async function queueSales({ app, page, network, t }) {
  await network.respond('/rejected-requests', {});
  await page.route(`${process.env.SERVER_URL}/orders`, route => {
    const [line] = route.request().postDataJSON().lines;
    const details = [{ line_id: line.id, available_qty: 0 }];
    const error = { code: 'insufficient_stock', message: 'Simulated refusal', details };
    return route.fulfill({ status: 409, json: { error } });
  });
  await app.setOffline(true);
  await sellOffline({ app, t });
  await app.setOffline(false);
  await app.getButton(t('queue:review')).waitFor();
  await app.setOffline(true);
  await sellOffline({ app, t });
}

scene('list', async ({ app, ...fixtures }) => {
  await queueSales({ app, ...fixtures });
  await app.open('Queue');
});

scene('rejected-sale', async ({ app, ...fixtures }) => {
  await queueSales({ app, ...fixtures });
  await app.open('Queue');
  await app.getByTestId('queue-row').first().click();
});

stateScene('orders', async ({ app, t, ...fixtures }) => {
  await queueSales({ app, t, ...fixtures });
  await app.getButton(t('sell:orders')).click();
});

stateScene('banner-offline', ({ app }) => app.setOffline(true));

stateScene('banner-rejected', queueSales);

stateScene('list-empty', ({ app }) => app.open('Queue'));
