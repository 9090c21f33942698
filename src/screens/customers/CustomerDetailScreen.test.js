import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCustomer, buildMember } from '../../testing/builders';
import { errorResponse, timeoutResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { CustomerDetailScreen } from './CustomerDetailScreen';

const PAYMENT_ROUTE = 'POST /customers/:id/payments';
const WRITE_OFF_ROUTE = 'POST /customers/:id/write-offs';

const customer = buildCustomer({ balance: '300.00' });

function renderDetail({ responses, ...options } = {}) {
  return renderScreen(CustomerDetailScreen, {
    params: { customerId: customer.id },
    customers: [customer],
    responses: {
      'GET /customers/:id/entries': { items: [], next_cursor: null },
      'GET /customers/:id/ageing': {
        up_to_30_days: '120.00',
        from_31_to_60_days: '0.00',
        over_60_days: '180.00',
      },
      ...responses,
    },
    ...options,
  });
}

async function savePayment(amountText) {
  fireEvent.press(screen.getByText('Record payment'));
  fireEvent.changeText(await screen.findByLabelText('Amount received'), amountText);
  fireEvent.press(screen.getByText('Save payment'));
}

test('refuses a payment above the balance beside the field', async () => {
  const { stores } = await renderDetail();

  await savePayment('300.01');

  expect(await screen.findByText('That is more than the $300.00 owed')).toBeOnTheScreen();
  expect(stores.queue.entries).toHaveLength(0);
});

test('keeps the form open when the server refuses an overpayment', async () => {
  await renderDetail({ responses: { [PAYMENT_ROUTE]: errorResponse(409, 'overpayment') } });

  await savePayment('200');

  expect(await screen.findByText('That is more than is owed.')).toBeOnTheScreen();
});

test('queues one payment when Save is pressed twice', async () => {
  const { stores } = await renderDetail({ responses: { [PAYMENT_ROUTE]: timeoutResponse() } });

  await savePayment('100');
  fireEvent.press(screen.getByText('Save payment'));

  await waitFor(() => expect(stores.queue.waitingCount).toBe(1));
  expect(screen.getByTestId('customer-balance')).toHaveTextContent('$200.00');
});

test('hides the ageing while a queued payment makes it outdated', async () => {
  await renderDetail({ responses: { [PAYMENT_ROUTE]: timeoutResponse() } });
  await screen.findByText('Over 60 days');

  await savePayment('100');

  await waitFor(() => expect(screen.queryByText('Over 60 days')).toBeNull());
});

test('retries a timed-out write-off with the same request', async () => {
  const { server } = await renderDetail({ responses: { [WRITE_OFF_ROUTE]: timeoutResponse() } });
  fireEvent.press(screen.getByText('Write off debt'));
  fireEvent.changeText(await screen.findByLabelText('Amount to write off'), '20');
  fireEvent.press(screen.getByText('Write it off'));

  fireEvent.press(await screen.findByText('Try again'));

  await waitFor(() => expect(server.getRequests(WRITE_OFF_ROUTE)).toHaveLength(2));
  const [first, second] = server.getRequests(WRITE_OFF_ROUTE);
  expect(second.body).toEqual(first.body);
});

test('offers a manager no write-off', async () => {
  await renderDetail({ member: buildMember({ role: 'manager' }) });

  expect(await screen.findByText('Over 60 days')).toBeOnTheScreen();
  expect(screen.queryByText('Write off debt')).toBeNull();
});
