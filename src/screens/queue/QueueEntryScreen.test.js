import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCustomer,
  buildMember,
  buildOrderRequest,
  buildProduct,
  createTestId,
  STORE_ID,
} from '../../testing/builders';
import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { QueueEntryScreen } from './QueueEntryScreen';

const product = buildProduct();
const customer = buildCustomer({ balance: '100.00' });
const acceptRequest = ({ body }) => ({ ...body, id: createTestId() });

/** Queues a request offline, has the server reject it, and then accept whatever comes next. */
function renderRejectedEntry({ clientUuid, submit, route, rejection, member }) {
  return renderScreen(QueueEntryScreen, {
    member,
    params: { clientUuid },
    products: [product],
    customers: [customer],
    isOnline: false,
    responses: { [route]: rejection },
    async prepare({ stores, server, deviceAdapters }) {
      await submit(stores.queue);
      deviceAdapters.connectivity.setConnected(true);
      await stores.synchronize();
      server.respond(route, acceptRequest);
    },
  });
}

function renderRejectedSale(member) {
  const request = buildOrderRequest(product, { qty: 2 });
  const details = [{ line_id: request.lines[0].id, available_qty: 1 }];
  return renderRejectedEntry({
    clientUuid: request.client_uuid,
    submit: queue => queue.submitOrder(request),
    route: 'POST /orders',
    rejection: errorResponse(409, 'insufficient_stock', details),
    member,
  });
}

test('names the line that is short', async () => {
  await renderRejectedSale();

  expect(screen.getByText('Fleece Hoodie, Sage S has only 1 left.')).toBeOnTheScreen();
});

test('tells a clerk who can correct the stock', async () => {
  await renderRejectedSale(buildMember({ role: 'clerk', permissions: [] }));

  expect(screen.getByText(/ask the owner to correct the stock/)).toBeOnTheScreen();
});

test('sends the sale again on request', async () => {
  await renderRejectedSale();

  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('asks before it discards a sale', async () => {
  const { stores } = await renderRejectedSale();

  fireEvent.press(screen.getByText('Discard'));

  expect(await screen.findByText('Discard this for good?')).toBeOnTheScreen();
  expect(stores.queue.rejectedCount).toBe(1);
});

test('sends a debt payment with a corrected amount', async () => {
  const route = 'POST /customers/:id/payments';
  const request = { client_uuid: createTestId(), store_id: STORE_ID, method: 'cash' };
  const { server } = await renderRejectedEntry({
    clientUuid: request.client_uuid,
    submit: queue => queue.submitDebtPayment(customer.id, { ...request, amount: '200.00' }),
    route,
    rejection: errorResponse(409, 'overpayment'),
  });

  fireEvent.changeText(screen.getByLabelText('Amount'), '100');
  fireEvent.press(screen.getByText('Try again'));

  await screen.findByText('Synced');
  expect(server.getRequests(route).at(-1).body.amount).toBe('100.00');
});
