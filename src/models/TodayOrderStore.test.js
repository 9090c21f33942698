import { createTestId, STORE_ID } from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';

function buildOrderRow(soldAt = new Date().toISOString()) {
  return {
    id: createTestId(),
    store_id: STORE_ID,
    status: 'paid',
    total: '100.00',
    paid: '100.00',
    sold_at: soldAt,
    sold_date: soldAt.slice(0, 10),
  };
}

const listing = rows => ({ 'GET /orders': { items: rows, next_cursor: null } });

test("lists today's orders after an offline restart", async () => {
  const row = buildOrderRow();
  const app = await createTestStores({ responses: listing([row]) });

  const { stores } = await app.restart({ isOnline: false });

  expect(stores.todayOrders.orders).toEqual([row]);
});

test('leaves out the orders of an earlier day', async () => {
  const responses = listing([buildOrderRow('2020-01-01T10:00:00Z')]);

  const { stores } = await createTestStores({ responses });

  expect(stores.todayOrders.orders).toEqual([]);
});

test("keeps an unchanged order's lines through a refresh", async () => {
  const row = buildOrderRow();
  const { todayOrders } = (await createTestStores({ responses: listing([row]) })).stores;
  todayOrders.saveOrder({ ...row, lines: [{ qty: 2 }] });

  await todayOrders.refresh();

  expect(todayOrders.getOrder(row.id).lines).toEqual([{ qty: 2 }]);
});

test('stores no cost or profit', async () => {
  const { stores, storage } = await createTestStores();
  const lines = [{ unit_price: '50.00', unit_cost: '37.13' }];

  stores.todayOrders.saveOrder({ ...buildOrderRow(), lines, gross_profit: '25.74' });

  const storedText = [...storage.values.values()].join();
  expect(storedText).toContain('50.00');
  expect(storedText).not.toMatch(/"37\.13"|"25\.74"/);
});
