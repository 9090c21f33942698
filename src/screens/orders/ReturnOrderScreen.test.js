import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct } from '../../testing/builders';
import { buildOrder } from '../../testing/orderBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { ReturnOrderScreen } from './ReturnOrderScreen';

const product = buildProduct();

const PREVIEW = {
  amount: '200.00',
  owed_reduction: '80.00',
  write_off_reduction: '0.00',
  other_debt_reduction: '0.00',
  exchange_credit: '0.00',
  refund_amount: '120.00',
  refund_method: 'card',
  is_permitted: true,
};

async function returnEverything(preview) {
  const order = buildOrder(product);
  await renderScreen(ReturnOrderScreen, {
    params: { orderId: order.id },
    products: [product],
    responses: { 'GET /orders/:id': order, 'POST /orders/:id/return-preview': preview },
  });
  fireEvent.press(await screen.findByText('Return everything'));
  await screen.findByTestId('return-figure');
}

test('offers the refund in the method that was paid', async () => {
  await returnEverything(PREVIEW);

  expect(screen.getByTestId('return-figure')).toHaveTextContent('Refund$120.00');
  expect(screen.getByLabelText('Card')).toBeChecked();
});

test('blocks a refund that the member may not give', async () => {
  await returnEverything({ ...PREVIEW, is_permitted: false });

  expect(screen.getByText(/needs someone who may void orders/)).toBeOnTheScreen();
  expect(screen.getByTestId('save-return')).toBeDisabled();
});
