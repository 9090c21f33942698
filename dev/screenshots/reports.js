const { scene, stateScene } = require('./support');

async function openDashboard({ app }) {
  await app.open('Reports');
  await app.getByTestId('net-sales').waitFor();
}

/** Opens the dashboard on this month, and from there the screen behind the button `labelKey`. */
async function openMonthReport({ app, t }, labelKey) {
  await openDashboard({ app });
  await app.getByText(t('reports:period.month')).click();
  await app.getButton(t(labelKey)).click();
}

scene('day', openDashboard);

scene('day-scrolled', async ({ app }) => {
  await openDashboard({ app });
  await app.getByTestId('stock-value').scrollIntoViewIfNeeded();
});

scene('range', async ({ app, t }) => {
  await openDashboard({ app });
  await app.getByText(t('reports:period.range')).click();
  await app.getByText(t('reports:hero.netSales')).waitFor();
});

scene('best-sellers', ({ app, t }) => openMonthReport({ app, t }, 'reports:seeAll'));

scene('by-customer', ({ app, t }) => openMonthReport({ app, t }, 'reports:customerSales.title'));

scene('by-clerk', ({ app, t }) => openMonthReport({ app, t }, 'reports:clerkSales.title'));

scene('slow-stock', async ({ app, t }) => {
  await openMonthReport({ app, t }, 'reports:slowStock.title');
  await app.getByText(t('reports:slowStock.days', { dayCount: 7 })).click();
});

scene('sizes-and-colours', async ({ app, demo }) => {
  const [order] = (await demo.api.get('/orders', { store: demo.store.id, limit: 1 })).items;
  const { lines } = await demo.api.get(`/orders/${order.id}`);
  await app.open('ProductSales', {
    productId: lines[0].product_id,
    startDate: `${order.sold_date.slice(0, 7)}-01`,
    endDate: order.sold_date,
  });
  await app.getByTestId('sales-by-color').waitFor();
});

stateScene('negative-stock-empty', async ({ app, t }) => {
  await app.open('NegativeStock', {});
  await app.getByText(t('reports:negativeStock.empty')).waitFor();
});

stateScene('loading', async ({ app, network }) => {
  await network.stall('/reports/summary');
  await app.open('Reports');
});

stateScene('error', async ({ app, network, t }) => {
  await network.fail('/reports/summary');
  await app.open('Reports');
  await app.getButton(t('common:retry')).waitFor();
});

stateScene('offline', async ({ app, t }) => {
  await app.setOffline(true);
  await app.open('Reports');
  await app.getByText(t('reports:offline')).waitFor();
});

scene('negative-stock', async ({ app, demo, network }) => {
  const { items: products } = await demo.api.get('/products', { store: demo.store.id, limit: 3 });
  const items = products.map(({ id, code, name, variants: [variant] }, index) => ({
    store_id: demo.store.id,
    product_id: id,
    variant_id: variant.id,
    code,
    name,
    color: variant.color,
    size: variant.size,
    qty: index - products.length,
  }));
  await network.respond('/reports/negative-stock', { items, next_cursor: null });
  await app.open('NegativeStock', {});
  await app.getByText(items[0].name).waitFor();
});

stateScene('date-range', async ({ app, t }) => {
  await openMonthReport({ app, t }, 'reports:seeAll');
  await app.getButton('–').click();
});
