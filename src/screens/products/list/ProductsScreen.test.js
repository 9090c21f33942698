import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct, buildStockLevels } from '../../../testing/builders';
import { renderScreen } from '../../../testing/renderScreen';
import { ProductsScreen } from './ProductsScreen';

const hoodie = buildProduct();
const dress = buildProduct({ code: 'DR-1', name: 'Đầm đỏ', colors: [], sizes: [] });
dress.variants[0].reorder_point = 2;

const renderProducts = () =>
  renderScreen(ProductsScreen, {
    products: [hoodie, dress],
    stockLevels: [...buildStockLevels(hoodie, 5), ...buildStockLevels(dress, 2)],
    responses: { 'GET /product-sales': { items: [{ product_id: hoodie.id, units_sold: 9 }] } },
  });

test('an empty catalogue prompts for the first style', async () => {
  await renderScreen(ProductsScreen);

  expect(await screen.findByText('No products yet – add your first style')).toBeOnTheScreen();
});

test('a row shows the stock and the sales of 7 days', async () => {
  await renderProducts();

  expect(
    await screen.findByLabelText('Fleece Hoodie, HD-204, 20 in stock, sold in 7 days: 9'),
  ).toBeOnTheScreen();
});

test('the low stock filter keeps the products at or below their reorder points', async () => {
  await renderProducts();

  fireEvent.press(await screen.findByText('Low stock · 1'));

  expect(await screen.findByText('Đầm đỏ')).toBeOnTheScreen();
  expect(screen.queryByText('Fleece Hoodie')).not.toBeOnTheScreen();
});
