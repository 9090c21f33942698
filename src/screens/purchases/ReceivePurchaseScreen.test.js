import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from '../../testing/builders';
import { errorResponse, timeoutResponse } from '../../testing/fakeServer';
import { buildPartialPurchase } from '../../testing/purchasingBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { ReceivePurchaseScreen } from './ReceivePurchaseScreen';

const RECEIVE_ROUTE = 'POST /purchases/:id/receive';
const product = buildProduct();
const purchase = buildPartialPurchase(product);
const [line] = purchase.lines;
const offer = {
  product_id: product.id,
  product_name: product.name,
  current_cost: '20.00',
  received_cost: '30.00',
  average_cost: '24.00',
};

async function submitReceipt(responses) {
  const app = await renderScreen(ReceivePurchaseScreen, {
    params: { purchaseId: purchase.id },
    products: [product],
    responses: {
      'GET /purchases/:id': purchase,
      'POST /cost-offers': { items: [] },
      [RECEIVE_ROUTE]: purchase,
      ...responses,
    },
  });
  fireEvent.press(await screen.findByText('Receive 4 pcs'));
  return app;
}

const waitUntilClosed = navigation =>
  waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('ScreenUnderTest'));

test('receives what is outstanding by default', async () => {
  const { server, navigation } = await submitReceipt();

  await waitUntilClosed(navigation);

  expect(server.getRequests(RECEIVE_ROUTE)).toMatchObject([
    { body: { lines: [{ line_id: line.id, qty: 4 }], update_cost: false } },
  ]);
});

test.each([
  ['Update cost', true],
  ['Keep old cost', false],
])('"%s" answers a cost offer with update_cost %s', async (answer, expected) => {
  const { server, navigation } = await submitReceipt({ 'POST /cost-offers': { items: [offer] } });

  fireEvent.press(await screen.findByText(answer));
  await waitUntilClosed(navigation);

  expect(server.getRequests(RECEIVE_ROUTE)).toMatchObject([{ body: { update_cost: expected } }]);
});

test('names the line that another device has received meanwhile', async () => {
  const details = [{ line_id: line.id, available_qty: 1 }];

  await submitReceipt({ [RECEIVE_ROUTE]: errorResponse(409, 'receipt_qty_exceeded', details) });

  expect(await screen.findByText('Sage S: 1 still to arrive')).toBeOnTheScreen();
});

test('repeats the same request after a timeout', async () => {
  const { server, navigation } = await submitReceipt({ [RECEIVE_ROUTE]: timeoutResponse() });
  const retryButton = await screen.findByText('Try again');
  server.respond(RECEIVE_ROUTE, purchase);

  fireEvent.press(retryButton);
  await waitUntilClosed(navigation);

  const [firstRequest, secondRequest] = server.getRequests(RECEIVE_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});
