import { buildCustomer, buildOrderRequest, buildProduct } from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';

const product = buildProduct();
const customer = buildCustomer({ tier: 'wholesale' });
const lastPrice = { product_id: product.id, unit_price: '47.00', sold_at: '2027-01-05T10:00:00Z' };

async function restartOfflineAfterPrefetch() {
  const app = await createTestStores({
    products: [product],
    customers: [customer],
    responses: { 'GET /customers/:id/last-prices': { items: [lastPrice], next_cursor: null } },
  });
  await app.stores.lastPrices.prefetch();
  const { stores } = await app.restart({ isOnline: false });
  await stores.customers.loadLastPrices(customer.id);
  return stores;
}

test('has the prices of a wholesale customer who is first chosen offline', async () => {
  const { customers } = await restartOfflineAfterPrefetch();

  expect(customers.getLastPrice(customer.id, product.id)).toEqual(lastPrice);
});

test('prefers the price of a sale that is still queued', async () => {
  const { customers, queue } = await restartOfflineAfterPrefetch();

  await queue.submitOrder(buildOrderRequest(product, { customer_id: customer.id }));

  expect(customers.getLastPrice(customer.id, product.id).unit_price).toBe('50.00');
});
