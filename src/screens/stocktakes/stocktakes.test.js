import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOrderRequest, buildProduct, buildStockLevels } from '../../testing/builders';
import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { buildStocktake, buildStocktakeResponses } from '../../testing/stocktakeBuilders';
import { StocktakeDetailScreen } from './StocktakeDetailScreen';
import { StocktakeReviewScreen } from './StocktakeReviewScreen';
import { StocktakesScreen } from './StocktakesScreen';

const BARCODE = '00417';
const product = buildProduct();
const variant = Object.assign(product.variants[0], { barcode: BARCODE });
const earlierCounts = [{ variant_id: variant.id, counted: 5 }];

const LINE = {
  variant_id: variant.id,
  product_id: product.id,
  product_name: product.name,
  color: variant.color,
  size: variant.size,
  expected: 6,
  counted: 5,
  delta: -1,
};

const TOTALS = {
  difference_count: 1,
  matching_count: 0,
  not_counted_count: 3,
  missing_qty: 1,
  extra_qty: 0,
};

async function renderStocktake(Component, { serverCounts = [], category, ...options } = {}) {
  const stocktake = buildStocktake({ category, counted_count: serverCounts.length });
  const app = await renderScreen(Component, {
    params: { stocktakeId: stocktake.id },
    products: [product, buildProduct({ code: 'CP-815', category: 'Hats' })],
    stockLevels: buildStockLevels(product, 6),
    responses: {
      ...buildStocktakeResponses(stocktake, serverCounts),
      'GET /stocktakes/:id/totals': TOTALS,
      'GET /stocktakes/:id/lines': { items: [LINE], next_cursor: null },
    },
    ...options,
  });
  const counts = app.stores.counts.getCounts(stocktake);
  await act(counts.synchronize);
  return { ...app, counts };
}

async function renderReview(options) {
  const app = await renderStocktake(StocktakeReviewScreen, {
    serverCounts: earlierCounts,
    ...options,
  });
  await screen.findByTestId('stocktake-line');
  return app;
}

async function scanBarcode() {
  const search = await screen.findByTestId('product-search');
  fireEvent.changeText(search, BARCODE);
  fireEvent(search, 'submitEditing', { nativeEvent: { text: BARCODE } });
}

async function getUploadedCount(counts) {
  await act(counts.synchronize);
  return counts.serverQuantities[variant.id];
}

test('each scan of a barcode counts one more piece', async () => {
  const { counts } = await renderStocktake(StocktakeDetailScreen);

  await scanBarcode();
  await scanBarcode();

  expect(await getUploadedCount(counts)).toBe(2);
});

test.each([
  ['Add to the count', 6],
  ['Replace the count', 1],
  ['Keep the earlier count', 5],
])('scanning an item counted as 5 and choosing "%s" gives %d', async (choice, expectedCount) => {
  const { counts } = await renderStocktake(StocktakeDetailScreen, { serverCounts: earlierCounts });

  await scanBarcode();
  fireEvent.press(await screen.findByText(choice));

  expect(await getUploadedCount(counts)).toBe(expectedCount);
});

test('does not count a barcode outside the category', async () => {
  const { counts } = await renderStocktake(StocktakeDetailScreen, { category: 'Hats' });

  await scanBarcode();

  expect(await getUploadedCount(counts)).toBeUndefined();
});

test('updating stock says that it needs a connection', async () => {
  const { deviceAdapters } = await renderReview();
  expect(screen.getByTestId('update-stock')).toBeEnabled();

  await act(async () => deviceAdapters.connectivity.setConnected(false));

  expect(screen.getByText('Offline – try again when connected')).toBeOnTheScreen();
  expect(screen.getByTestId('update-stock')).toBeDisabled();
});

test('updating stock waits for a queued sale', async () => {
  await renderReview({
    async prepare({ server, stores }) {
      server.respond('POST /orders', errorResponse(503, 'service_unavailable'));
      await stores.queue.submitOrder(buildOrderRequest(product));
    },
  });

  expect(await screen.findByText('Waiting for this device’s sales to sync.')).toBeOnTheScreen();
  expect(screen.getByTestId('update-stock')).toBeDisabled();
});

test('updating stock waits for a count that has not been uploaded', async () => {
  const { server, counts } = await renderReview();
  server.respond('PATCH /stocktakes/:id/lines', errorResponse(503, 'service_unavailable'));

  act(() => counts.record({ [variant.id]: 4 }));
  await act(counts.synchronize);

  expect(await screen.findByText('Waiting for this device’s counts to upload.')).toBeOnTheScreen();
  expect(screen.getByTestId('update-stock')).toBeDisabled();
});

test('shows a count that is corrected offline', async () => {
  const { deviceAdapters, counts } = await renderReview();
  await act(async () => deviceAdapters.connectivity.setConnected(false));

  fireEvent.press(screen.getByRole('button', { name: /Change count/ }));
  fireEvent.changeText(await screen.findByLabelText('Counted'), '9');
  fireEvent.press(screen.getByText('Save'));
  await act(counts.synchronize);

  expect(screen.getByTestId('stocktake-line')).toHaveTextContent(/69$/);
});

test('shows net pieces to a member who may not see costs', async () => {
  await renderReview();

  expect(await screen.findByTestId('stocktake-totals')).toHaveTextContent(/Net pieces−1$/);
});

test('offers only the scopes that no open stocktake covers', async () => {
  await renderStocktake(StocktakesScreen, { category: 'Tops' });

  fireEvent.press(await screen.findByText('New stocktake'));

  expect(await screen.findByRole('radio', { name: /All items/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /Hats/ })).toBeChecked();
});
