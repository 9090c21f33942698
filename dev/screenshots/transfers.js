const { scene, stateScene } = require('./support');

async function openTransfer(app, demo, routeName, status) {
  const { items } = await demo.api.get('/transfers', { status });
  await app.open(routeName, { transferId: items[0].id });
}

scene('list', async ({ app }) => {
  await app.open('Transfers');
  if (app.page.viewportSize().width >= 960) {
    await app.getButton('T-003').click();
  }
});

scene('detail', ({ app, demo }) => openTransfer(app, demo, 'TransferDetail', 'sent'));

scene('form', ({ app, demo }) => openTransfer(app, demo, 'TransferForm', 'draft'));

scene('receive', ({ app, demo }) => openTransfer(app, demo, 'ReceiveTransfer', 'sent'));

stateScene('detail-short', ({ app, demo }) =>
  openTransfer(app, demo, 'TransferDetail', 'received'),
);

stateScene('form-insufficient-stock', async ({ app, demo, t }) => {
  const { items } = await demo.api.get('/products', { search: 'HD-204', store: demo.store.id });
  await app.open('TransferForm', { productId: items[0].id });
  await app.getByTestId('cell-Sage M').click();
  await app.getByTestId('grid-quantity').fill('90');
  await app.getByTestId('grid-done').click();
  await app.getButton(t('transfers:sendUnits', { count: 90 })).click();
  await app.getByText(t('errors:insufficient_stock')).waitFor();
});

stateScene('list-empty', async ({ app, network }) => {
  await network.respond('/transfers?', { items: [], next_cursor: null });
  await app.open('Transfers');
});
