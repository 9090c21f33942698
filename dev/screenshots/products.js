const { scene, stateScene } = require('./support');

async function findProduct(demo, code = 'HD-204') {
  const { items } = await demo.api.get('/products', { search: code });
  return items[0];
}

async function openForProduct({ app, demo }, routeName, code) {
  const product = await findProduct(demo, code);
  await app.open(routeName, { productId: product.id });
  return product;
}

const waitForText = (app, text) => app.getByText(text).first().waitFor();

async function openList({ app }) {
  await app.open('Products');
  await waitForText(app, 'Fleece Hoodie');
}

async function openStockDetail(fixtures, code) {
  await openForProduct(fixtures, 'StockDetail', code);
  await waitForText(fixtures.app, new RegExp(fixtures.t('products:reasons.sale')));
}

async function openEditForm(fixtures) {
  await openForProduct(fixtures, 'ProductForm');
  await fixtures.app.getButton(fixtures.t('products:form.save')).waitFor();
}

scene('list', ({ app }) => openList({ app }));

scene('stock', ({ app, demo, t }) => openStockDetail({ app, demo, t }));

scene('edit', ({ app, demo, t }) => openEditForm({ app, demo, t }));

scene('new', async ({ app, t }) => {
  await app.open('ProductForm');
  await app.getButton(t('products:form.save')).waitFor();
});

scene('adjustment', async ({ app, demo, t }) => {
  await openForProduct({ app, demo }, 'StockAdjustment');
  await waitForText(app, t('products:adjustment.decreaseHint'));
});

scene('labels', async ({ app, demo, t }) => {
  await openForProduct({ app, demo }, 'Labels');
  await waitForText(app, t('products:labels.copies'));
});

stateScene('list-clerk', ({ app }) => openList({ app }), { role: 'clerk' });

stateScene('list-no-matches', async ({ app, t }) => {
  await openList({ app });
  await app.page.getByPlaceholder(/Search \d+ styles/).fill('umbrella');
  await waitForText(app, t('products:list.noMatches.title'));
});

stateScene('stock-without-sizes', ({ app, demo, t }) =>
  openStockDetail({ app, demo, t }, 'CP-815'),
);

stateScene('stock-offline', async ({ app, demo, t }) => {
  await app.setOffline(true);
  await openForProduct({ app, demo }, 'StockDetail');
  await app.getButton(t('common:retry')).waitFor();
});

stateScene('edit-error', async ({ app, demo, network, t }) => {
  const product = await findProduct(demo);
  await network.fail(`/products/${product.id}`);
  await app.open('ProductForm', { productId: product.id });
  await app.getButton(t('common:retry')).waitFor();
});

stateScene('edit-rename', async ({ app, demo, t }) => {
  await openEditForm({ app, demo, t });
  await app.getByLabel('Oat').click();
  await app.getButton(t('products:status.delete.button')).scrollIntoViewIfNeeded();
});

stateScene('edit-barcodes', async ({ app, demo, t }) => {
  await openEditForm({ app, demo, t });
  await app.getByText(t('products:variants.title')).click();
  await waitForText(app, t('products:variants.hint'));
});

stateScene('new-photo-refused', async ({ app, t }) => {
  await app.open('ProductForm');
  await app.denyPhotoAccess();
  await app.getButton(t('products:photos.sources.camera')).click();
  await app.getButton(t('products:photos.openSettings')).waitFor();
});

// The list shows the cached catalogue, so these states need its first download to stall or fail.
for (const [name, arrangeNetwork] of Object.entries({
  'list-loading': network => network.stall('/sync/products'),
  'list-error': network => network.fail('/sync/products'),
})) {
  stateScene(
    name,
    async ({ app, network, demo }) => {
      await arrangeNetwork(network);
      await app.signIn(demo.accounts.owner);
      await app.open('Products');
    },
    { role: null },
  );
}
