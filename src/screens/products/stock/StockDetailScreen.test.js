import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct, buildStockLevels } from '../../../testing/builders';
import { renderScreen } from '../../../testing/renderScreen';
import { StockDetailScreen } from './StockDetailScreen';

const SALE_ENTRY = {
  ref_type: 'order',
  ref_id: 'order-id',
  reason: 'sale',
  document_number: 'A-2042',
  variant_ids: [],
  delta: -17,
  remaining_qty: 12,
  occurred_at: '2027-01-15T14:32:00Z',
  created_by_name: 'Ana Rivera',
};

const renderStock = (product, responses) =>
  renderScreen(StockDetailScreen, {
    params: { productId: product.id },
    products: [product],
    stockLevels: buildStockLevels(product, 3),
    responses,
  });

test('a history entry opens its document', async () => {
  const { navigation } = await renderStock(buildProduct(), {
    'GET /products/:id/stock-history': { items: [SALE_ENTRY], next_cursor: null },
  });

  fireEvent.press(await screen.findByText('Sale · A-2042'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: 'order-id' },
  });
});

test('a removed colour stays in the matrix while it holds stock', async () => {
  const product = buildProduct({ sizes: ['S'] });
  product.colors = ['Sage'];
  product.variants[1].archived = true;

  await renderStock(product);

  expect(await screen.findByLabelText('Oat S 3 in stock')).toBeOnTheScreen();
});
