import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCustomer,
  buildMember,
  buildOrderRequest,
  buildProduct,
} from '../../testing/builders';
import { timeoutResponse } from '../../testing/fakeServer';
import { buildOrder } from '../../testing/orderBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { OrderDetailScreen } from './OrderDetailScreen';

const product = buildProduct();

async function renderOrder(order, { responses, params, ...options } = {}) {
  const app = await renderScreen(OrderDetailScreen, {
    params: { orderId: order.id, ...params },
    products: [product],
    responses: { 'GET /orders/:id': order, ...responses },
    ...options,
  });
  await screen.findByTestId('order-figure');
  return app;
}

function renderQueuedSale() {
  const customer = buildCustomer({ balance: '1000.00' });
  const request = buildOrderRequest(product, { customer_id: customer.id, payments: [] });
  return renderScreen(OrderDetailScreen, {
    params: { clientUuid: request.client_uuid },
    products: [product],
    customers: [customer],
    async prepare({ stores, deviceAdapters }) {
      deviceAdapters.connectivity.setConnected(false);
      await stores.queue.submitOrder(request);
    },
  });
}

test('shows the change due after a sale', async () => {
  await renderOrder(buildOrder(product), { params: { isNewSale: true, changeDue: '15.00' } });

  expect(screen.getByTestId('change-due')).toHaveTextContent(/\$15\.00/);
});

test("does not offer a manager to void an earlier day's order", async () => {
  await renderOrder(buildOrder(product, { sold_date: '2020-01-01' }), {
    member: buildMember({ role: 'manager' }),
  });

  expect(screen.queryByTestId('void-order')).toBeNull();
});

test('refuses a payment above what is owed, beside the field', async () => {
  await renderOrder(buildOrder(product));

  fireEvent.press(screen.getByTestId('add-payment'));
  fireEvent.changeText(screen.getByTestId('payment-amount'), '80.01');
  fireEvent.press(screen.getByTestId('save-payment'));

  expect(await screen.findByText('Only $80.00 is owed on this order')).toBeOnTheScreen();
});

test('repeats the same payment request after a timeout', async () => {
  const route = 'POST /orders/:id/payments';
  const { server } = await renderOrder(buildOrder(product), {
    responses: { [route]: timeoutResponse() },
  });
  fireEvent.press(screen.getByTestId('add-payment'));
  fireEvent.press(screen.getByTestId('save-payment'));
  await screen.findByText(/took too long/);

  await act(async () => fireEvent.press(screen.getByText('Try again')));

  await waitFor(() => expect(server.getRequests(route)).toHaveLength(2));
  const [first, second] = server.getRequests(route);
  expect(second.body).toEqual(first.body);
});

test('voids without restocking when counted goods never left', async () => {
  const order = buildOrder(product);
  const preview = {
    owed_reduction: '80.00',
    other_debt_reduction: '0.00',
    refunds: [],
    is_counted_since_sale: true,
  };
  const { server } = await renderOrder(order, {
    responses: { 'GET /orders/:id/void-preview': preview, 'POST /orders/:id/void': order },
  });

  fireEvent.press(screen.getByTestId('void-order'));
  fireEvent.press(await screen.findByText('Never left'));
  await act(async () => fireEvent.press(screen.getByText('Void order')));

  await waitFor(() =>
    expect(server.getRequests('POST /orders/:id/void')).toMatchObject([
      { body: { restock: false } },
    ]),
  );
});

test('prints a queued sale with its short reference and the age of its balance', async () => {
  const { deviceAdapters } = await renderQueuedSale();

  await act(async () => fireEvent.press(screen.getByTestId('print-order')));

  const [[{ html, jobName }]] = deviceAdapters.printer.printHtml.mock.calls;
  expect(jobName).toBe('Order #00000000');
  expect(html).toMatch(/New balance.*\$1,050\.00[^]*Balance last synced/);
});
