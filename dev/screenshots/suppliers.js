const { scene, stateScene } = require('./support');

async function openSupplier(app, demo, routeName) {
  const { items } = await demo.api.get('/suppliers', { search: 'Harbour' });
  await app.open(routeName, { supplierId: items[0].id });
}

scene('list', async ({ app }) => {
  await app.open('Suppliers');
  if (app.page.viewportSize().width >= 960) {
    await app.getButton('Harbour Knits').click();
  }
});

scene('detail', ({ app, demo }) => openSupplier(app, demo, 'SupplierDetail'));

scene('form', ({ app, demo }) => openSupplier(app, demo, 'SupplierForm'));

scene('payment', async ({ app, demo, t }) => {
  await openSupplier(app, demo, 'SupplierDetail');
  await app.getButton(t('suppliers:payment.action')).click();
});

stateScene('list-empty', async ({ app, network }) => {
  await network.respond('/suppliers', { items: [], next_cursor: null });
  await app.open('Suppliers');
});
