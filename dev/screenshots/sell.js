const { scene, stateScene } = require('./support');

// A click that a closing sheet intercepts is retried after scrolling, which would move the grid.
const waitForSheetToClose = app => app.page.getByRole('dialog').waitFor({ state: 'detached' });

/** Adds one size run of each of `colors`, leaving the quantity grid open. */
async function addSizeRuns({ app, t }, code, colors) {
  await app.getByTestId(`tile-${code}`).click();
  for (const color of colors) {
    await app.getButton(t('components:grid.addSizeRun', { color })).click();
  }
}

async function chooseCustomer({ app }, name) {
  await app.getByTestId('customer-select').click();
  await app.getButton(name).click();
  await waitForSheetToClose(app);
}

async function fillWholesaleCart(context, customerName = 'Maya Boutique') {
  await chooseCustomer(context, customerName);
  for (const [code, colors] of [
    ['HD-204', ['Sage', 'Oat']],
    ['TS-118', ['Coral']],
    ['JN-310', ['Indigo']],
  ]) {
    await addSizeRuns(context, code, colors);
    await context.app.getByTestId('grid-done').click();
    await waitForSheetToClose(context.app);
  }
}

/** A wide window has the checkout beside the grid already. */
async function openCheckout({ app, page }) {
  if (page.viewportSize().width < 960) {
    await app.getByTestId('cart-bar').click();
  }
  await app.getByTestId('save-order').waitFor();
}

scene('grid', ({ app }) => app.getByTestId('tile-HD-204').waitFor());

scene('cart', context => fillWholesaleCart(context));

scene('quantities', async context => {
  await chooseCustomer(context, 'Maya Boutique');
  await addSizeRuns(context, 'HD-204', ['Sage']);
  await context.app.getByTestId('cell-Oat M').click();
  await context.app.getByTestId('cell-Sage L').click();
});

scene('customers', async ({ app }) => {
  await app.getByTestId('customer-select').click();
  await app.getButton('Maya Boutique').waitFor();
});

scene('checkout', async context => {
  await fillWholesaleCart(context);
  await openCheckout(context);
});

scene('payment', async context => {
  const { app, t } = context;
  await fillWholesaleCart(context);
  await openCheckout(context);
  await app.getByLabel(t('common:discount')).fill('12');
  await app.getByTestId('payment-amount-0').fill('300');
  await app.getByTestId('payment-amount-0').blur();
  await app.getByLabel(t('common:note')).scrollIntoViewIfNeeded();
});

scene('held', async context => {
  const { app, t } = context;
  for (const customerName of ['Maya Boutique', 'Linh Fashion']) {
    await fillWholesaleCart(context, customerName);
    await openCheckout(context);
    await app.getByText(t('sell:held.hold')).click();
  }
  await app.open('HeldCarts');
});

stateScene('split-payment', async context => {
  const { app, t } = context;
  await fillWholesaleCart(context);
  await openCheckout(context);
  await app.getButton(t('sell:payment.split')).click();
  await app.getByTestId('payment-amount-0').fill('400');
  await app.getByTestId('payment-amount-1').fill('200');
  await app.getByTestId('payment-amount-1').blur();
  await app.getByLabel(t('common:note')).scrollIntoViewIfNeeded();
});

stateScene('insufficient-stock', async context => {
  const { app } = context;
  await fillWholesaleCart(context);
  await app.getByTestId('tile-JN-310').click();
  await app.getByTestId('cell-Indigo 32').click();
  await app.getByTestId('grid-quantity').fill('500');
  await app.getByTestId('grid-done').click();
  await openCheckout(context);
});

stateScene('new-customer', async ({ app, t }) => {
  await app.getByTestId('customer-select').click();
  await app.getButton(t('sell:customer.new')).click();
  await app.getByLabel(t('common:name')).fill('Kofi Menswear');
});

stateScene('quick-add', ({ app, t }) => app.getButton(t('picker:addStyle')).click());

stateScene('no-match', ({ app }) => app.getByTestId('product-search').fill('ballgown'));

stateScene('offline', async context => {
  await fillWholesaleCart(context);
  await context.app.setOffline(true);
});

stateScene('clerk', ({ app }) => app.getByTestId('tile-HD-204').waitFor(), { role: 'clerk' });

const CATALOG_STATES = {
  loading: network => network.stall('/sync/products'),
  error: network => network.fail('/sync/products'),
  empty: network =>
    network.respond('/sync/products', {
      items: [],
      deleted_ids: [],
      next_cursor: '',
      has_more: false,
      is_reset: true,
    }),
};

for (const [name, arrangeNetwork] of Object.entries(CATALOG_STATES)) {
  stateScene(
    name,
    async ({ app, network, demo }) => {
      await arrangeNetwork(network);
      await app.signIn(demo.accounts.owner);
    },
    { role: null },
  );
}
