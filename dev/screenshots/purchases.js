const { scene, stateScene } = require('./support');

const EMPTY_PAGE = { items: [], next_cursor: null };

async function findPurchaseId(demo, status) {
  const { items } = await demo.api.get('/purchases', { status });
  return items.at(-1).id;
}

scene('list', async ({ app }) => {
  await app.open('Purchases');
  if (app.page.viewportSize().width >= 960) {
    await app.getButton('Blue Loom Denim').click();
  }
});

scene('detail', async ({ app, demo }) => {
  await app.open('PurchaseDetail', { purchaseId: await findPurchaseId(demo, 'partial') });
});

scene('form', async ({ app, t }) => {
  await app.open('Restock');
  await app.getButton(t('common:all')).click();
  await app.getByTestId('create-restock-order').click();
});

scene('receive', async ({ app, demo }) => {
  await app.open('ReceivePurchase', { purchaseId: await findPurchaseId(demo, 'ordered') });
});

scene('return', async ({ app, demo }) => {
  await app.open('ReturnPurchase', { purchaseId: await findPurchaseId(demo, 'received') });
  await app.getButton('Fleece Hoodie').click();
  await app.getByTestId('cell-Sage M').click();
});

scene('restock', async ({ app, page }) => {
  await app.open('Restock');
  await page.getByRole('checkbox', { name: 'Cabin Case' }).click();
});

stateScene('detail-received', async ({ app, demo }) => {
  await app.open('PurchaseDetail', { purchaseId: await findPurchaseId(demo, 'received') });
});

stateScene('form-empty', ({ app }) => app.open('PurchaseForm'));

stateScene('form-supplier', async ({ app }) => {
  await app.open('PurchaseForm');
  await app.getByTestId('supplier-field').click();
  await app.getByTestId('supplier-search').fill('Mar');
});

stateScene('cost-offer', async ({ app, demo, t }) => {
  const { items } = await demo.api.get('/suppliers');
  await app.open('PurchaseForm', { supplier: items[0] });
  await app.getByTestId('add-styles').click();
  await app.page.getByRole('dialog').getByTestId('tile-DR-412').click();
  await app.getByTestId('cell-Red M').click();
  await app.getByTestId('grid-quantity').fill('40');
  await app.getByTestId('grid-done').click();
  await app.getByTestId('picker-done').click();
  await app.getByTestId('unit-cost-DR-412').fill('19');
  await app.getButton(t('purchases:form.receiveNow')).click();
  await app.getButton(t('purchases:costOffer.update')).waitFor();
});

stateScene('list-empty', async ({ app, network }) => {
  await network.respond('/purchases', EMPTY_PAGE);
  await app.open('Purchases');
});

stateScene('list-loading', async ({ app, network }) => {
  await network.stall('/purchases');
  await app.open('Purchases');
});

stateScene('list-error', async ({ app, network, t }) => {
  await network.fail('/purchases');
  await app.open('Purchases');
  await app.getButton(t('common:retry')).waitFor();
});

stateScene('list-offline', async ({ app, t }) => {
  await app.setOffline(true);
  await app.open('Purchases');
  await app.getButton(t('common:retry')).waitFor();
});

stateScene('restock-empty', async ({ app, network }) => {
  await network.respond('/restock-suggestions?', EMPTY_PAGE);
  await app.open('Restock');
});

stateScene('printout', async ({ app, demo, page, t }) => {
  await app.open('PurchaseDetail', { purchaseId: await findPurchaseId(demo, 'partial') });
  await app.getButton(t('purchases:share.title')).click();
  await app.getButton(t('purchases:share.pdf')).click();
  const { html } = await app.readShared();
  await page.goto('about:blank');
  await page.setViewportSize({ width: 680, height: 700 });
  await page.setContent(html);
});
