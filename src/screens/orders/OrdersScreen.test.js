import { screen } from '@testing-library/react-native';

import { buildProduct } from '../../testing/builders';
import { buildOrder } from '../../testing/orderBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { OrdersScreen } from './OrdersScreen';

const order = buildOrder(buildProduct());

const respondWith = page => ({
  'GET /orders': { next_cursor: null, ...page },
  'GET /members': { items: [] },
});

test('says so when there are no orders today', async () => {
  await renderScreen(OrdersScreen, { responses: respondWith({ items: [] }) });

  expect(await screen.findByText('No orders today')).toBeOnTheScreen();
});

test("heads a day with the server's total, which covers later pages too", async () => {
  const dayTotal = { date: order.sold_date, order_count: 24, total: '3012.00' };

  await renderScreen(OrdersScreen, {
    responses: respondWith({ items: [order], day_totals: [dayTotal] }),
  });

  expect(await screen.findByText('Today · 24 orders')).toBeOnTheScreen();
  expect(screen.getByText('$3,012.00')).toBeOnTheScreen();
});

test("lists today's orders from the device when offline", async () => {
  await renderScreen(OrdersScreen, {
    responses: respondWith({ items: [order] }),
    prepare: ({ deviceAdapters }) => deviceAdapters.connectivity.setConnected(false),
  });

  expect(await screen.findByText('Maya Boutique')).toBeOnTheScreen();
});
