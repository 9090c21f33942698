import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct } from '../../testing/builders';
import { errorResponse } from '../../testing/fakeServer';
import { buildTransfer } from '../../testing/purchasingBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { TransferDetailScreen } from './TransferDetailScreen';

const product = buildProduct();

async function renderTransfer(transfer, responses) {
  await renderScreen(TransferDetailScreen, {
    params: { transferId: transfer.id },
    products: [product],
    responses: { 'GET /transfers/:id': transfer, ...responses },
  });
  await screen.findByText('Transfer T-001');
}

test('names the line that the source cannot send', async () => {
  const transfer = buildTransfer(product);
  const details = [{ line_id: transfer.lines[0].id, available_qty: 2 }];
  await renderTransfer(transfer, {
    'POST /transfers/:id/send': errorResponse(409, 'insufficient_stock', details),
  });

  fireEvent.press(screen.getByText('Send 5 pcs'));

  expect(await screen.findByText('Sage S: 2 in stock')).toBeOnTheScreen();
});

test('offers no receipt without access to the destination', async () => {
  await renderTransfer(buildTransfer(product, { status: 'sent' }));

  expect(screen.queryByText('Receive at High Street')).toBeNull();
});
