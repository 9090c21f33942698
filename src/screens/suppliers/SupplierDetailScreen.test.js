import { fireEvent, screen } from '@testing-library/react-native';

import { buildSupplier } from '../../testing/purchasingBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { SupplierDetailScreen } from './SupplierDetailScreen';

const EMPTY_PAGE = { items: [], next_cursor: null };

async function renderSupplier(overrides) {
  const supplier = buildSupplier(overrides);
  await renderScreen(SupplierDetailScreen, {
    params: { supplierId: supplier.id },
    responses: {
      'GET /suppliers/:id': supplier,
      'GET /suppliers/:id/entries': EMPTY_PAGE,
      'GET /purchases': EMPTY_PAGE,
    },
  });
  await screen.findByText('Deliveries, returns and payments appear here.');
}

test('refuses a payment above the balance beside the field', async () => {
  await renderSupplier({ balance: '100.00' });
  fireEvent.press(screen.getByText('Pay supplier'));

  fireEvent.changeText(await screen.findByLabelText('Amount'), '100.01');
  fireEvent.press(screen.getByText('Record payment'));

  expect(await screen.findByText('That is more than is owed.')).toBeOnTheScreen();
});

test('shows a negative balance as credit', async () => {
  await renderSupplier({ balance: '-30.00' });

  expect(screen.getByText('Owes you')).toBeOnTheScreen();
  expect(screen.getByText('$30.00')).toBeOnTheScreen();
});

test('offers no payment when the balance is hidden', async () => {
  await renderSupplier({ balance: undefined, opening_balance: undefined });

  expect(screen.queryByText('Pay supplier')).toBeNull();
});
