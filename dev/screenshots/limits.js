const { subDays } = require('date-fns');
const { Shop } = require('../../e2e/support');
const { stateScene } = require('./support');

const UNIT_PRICE = '9850000';
const QTY_PER_VARIANT = 3;

/** A new shop in dong with long names, a 12 × 10 style without a photo, and debts in the billions. */
async function createLargeShop(publicApi) {
  const shop = await Shop.create(publicApi, {
    currency: 'VND',
    store_name: 'Sạp 128 Chợ An Đông Plaza tầng hai',
  });
  const product = await shop.createProduct({
    name: 'Áo khoác dạ dáng dài hai hàng khuy lót lụa bộ sưu tập mùa đông',
    cost: '900000',
    retail_price: '12450000',
    wholesale_price: UNIT_PRICE,
    colors: 'Đen,Trắng,Xanh than,Đỏ đô,Rêu,Be,Nâu bò,Xám,Hồng,Tím,Cam,Vàng'.split(','),
    sizes: 'XXS,XS,S,M,L,XL,2XL,3XL,4XL,5XL'.split(','),
    qty: 1200,
  });
  const customer = await shop.createCustomer({
    name: 'Công ty TNHH Thương mại Thời trang Nguyễn Thị Phương Thảo HN',
  });
  const orders = [];
  for (const daysAgo of [70, 40, 1, 0]) {
    const order = await shop.createOrder({
      customer_id: customer.id,
      tier: 'wholesale',
      sold_at: subDays(new Date(), daysAgo),
      lines: product.variants.map(variant => ({
        variant_id: variant.id,
        qty: QTY_PER_VARIANT,
        unit_price: UNIT_PRICE,
      })),
      payments: [
        { amount: '1250000000', method: 'transfer' },
        { amount: '1100000000', method: 'cash' },
      ],
    });
    orders.push(order);
  }
  return { shop, product, customer, order: orders.at(-1) };
}

function largeShopScene(name, arrangeScene) {
  stateScene(
    name,
    async context => {
      const records = await createLargeShop(context.publicApi);
      await context.app.signIn(records.shop.owner);
      await context.app.getByTestId('tile-TS-1').waitFor();
      await arrangeScene({ ...context, ...records });
    },
    { role: null },
  );
}

async function addSizeRuns({ app, t, customer }) {
  await app.getByTestId('customer-select').click();
  await app.getButton(customer.name).click();
  await app.getByTestId('tile-TS-1').click();
  for (const color of ['Xanh than', 'Đen']) {
    await app.getButton(t('components:grid.addSizeRun', { color })).click();
  }
  await app.getByLabel(t('components:grid.sizeRuns', { color: 'Đen' })).fill('120');
}

async function fillCart(context) {
  await addSizeRuns(context);
  await context.app.getByTestId('grid-done').click();
}

async function openCheckout(context) {
  await fillCart(context);
  await context.app.getByTestId('cart-bar').click();
}

largeShopScene('quantities', addSizeRuns);

largeShopScene('cart', fillCart);

largeShopScene('checkout', openCheckout);

largeShopScene('payment', async context => {
  const { app, t } = context;
  await openCheckout(context);
  await app.getByTestId('payment-amount-0').fill('1500000000');
  await app.getByTestId('payment-amount-0').blur();
  await app.getByLabel(t('common:note')).scrollIntoViewIfNeeded();
});

largeShopScene('order', ({ app, order }) => app.open('OrderDetail', { orderId: order.id }));

largeShopScene('customer', ({ app, customer }) =>
  app.open('CustomerDetail', { customerId: customer.id }),
);

largeShopScene('statement', ({ app, customer }) =>
  app.open('Statement', { customerId: customer.id }),
);

largeShopScene('stock', ({ app, product }) => app.open('StockDetail', { productId: product.id }));

largeShopScene('reports-scrolled', async ({ app }) => {
  await app.open('Reports');
  await app.getByTestId('stock-value').scrollIntoViewIfNeeded();
});

for (const [name, routeName] of Object.entries({
  orders: 'Orders',
  products: 'Products',
  customers: 'Customers',
  cash: 'CashJournal',
  reports: 'Reports',
})) {
  largeShopScene(name, ({ app }) => app.open(routeName));
}
