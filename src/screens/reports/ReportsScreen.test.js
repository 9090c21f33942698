import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { ReportsScreen } from './ReportsScreen';

const amountsByMethod = { cash: '100.00', transfer: '0.00', card: '0.00', other: '0.00' };
const reportWithoutCosts = {
  sales_amount: '100.00',
  returns_amount: '0.00',
  net_sales: '100.00',
  order_count: 1,
  units_sold: 2,
  payments_amount: '100.00',
  payments_by_method: amountsByMethod,
  sale_payments_amount: '100.00',
  debt_payments_amount: '0.00',
  refunds_amount: '0.00',
  expenses_amount: '30.00',
  supplier_payments_amount: '0.00',
  net_cash: '70.00',
  net_cash_by_method: amountsByMethod,
};
const responses = {
  'GET /reports/summary': reportWithoutCosts,
  'GET /reports/trend': {
    points: [{ start_date: '2027-01-15', end_date: '2027-01-15', net_sales: '100.00' }],
  },
  'GET /reports/best-sellers': { items: [], next_cursor: null },
  'GET /reports/stock-value': {
    unit_count: 8,
    most_stocked_product_ids: [],
    in_transit_unit_count: 0,
    negative_variant_count: 0,
  },
  'GET /reports/debts': {
    balance: '0.00',
    debtor_count: 0,
    ageing: { up_to_30_days: '0.00', from_31_to_60_days: '0.00', over_60_days: '0.00' },
  },
};

async function renderLoadedReports() {
  const app = await renderScreen(ReportsScreen, { responses });
  await screen.findByText('$70.00');
  return app;
}

test('leaves out profit and stock value when the server withholds them', async () => {
  await renderLoadedReports();

  expect(screen.queryByText('Gross profit')).not.toBeOnTheScreen();
  expect(screen.queryByText('Stock value')).not.toBeOnTheScreen();
});

test('replaces loaded figures with the offline message when the signal drops', async () => {
  const { deviceAdapters } = await renderLoadedReports();

  act(() => deviceAdapters.connectivity.setConnected(false));

  expect(screen.getByText(/Offline –\stry again when connected/)).toBeOnTheScreen();
  expect(screen.queryByText('$70.00')).not.toBeOnTheScreen();
});

test('requests the month from its first day on the Month tab', async () => {
  const { server } = await renderLoadedReports();

  fireEvent.press(screen.getByText('Month'));

  await waitFor(() => expect(server.getRequests('GET /reports/best-sellers')).toHaveLength(2));
  expect(server.getRequests('GET /reports/best-sellers')[1].query.start_date).toMatch(/-01$/);
});
