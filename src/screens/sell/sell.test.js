import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct, buildStockLevels } from '../../testing/builders';
import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { SellScreen } from './SellScreen';

const hoodie = buildProduct();
hoodie.variants[1].barcode = '00417';
const tote = buildProduct({ code: 'BG-702', name: 'Túi đỏ', colors: [], sizes: [] });
const shop = {
  products: [hoodie, tote],
  stockLevels: [...buildStockLevels(hoodie, 2), ...buildStockLevels(tote, 5)],
};

function renderCheckout({ qty = 1, ...options } = {}) {
  return renderScreen(CheckoutScreen, {
    ...shop,
    responses: { 'POST /orders': ({ body }) => ({ ...body, id: 'order-1' }) },
    prepare: ({ stores }) =>
      stores.cart.current.setQuantities(hoodie.id, { [hoodie.variants[0].id]: qty }),
    ...options,
  });
}

describe('the Sell tab', () => {
  test('asks an empty business for its first style', async () => {
    await renderScreen(SellScreen);

    expect(screen.getByText('No products yet – add your first style')).toBeOnTheScreen();
  });

  test('adds a product with one variant in one tap', async () => {
    await renderScreen(SellScreen, shop);

    fireEvent.press(screen.getByTestId('tile-BG-702'));

    expect(screen.getByLabelText('Checkout, $80.00, 1 style · 1 pc')).toBeOnTheScreen();
  });

  test('adds the variant of a submitted barcode', async () => {
    const { stores } = await renderScreen(SellScreen, shop);

    fireEvent.changeText(screen.getByTestId('product-search'), '00417');
    fireEvent(screen.getByTestId('product-search'), 'submitEditing');

    expect(stores.cart.current.quantities).toEqual({ [hoodie.variants[1].id]: 1 });
  });

  test("a cell tap renders no other product's tile", async () => {
    const CachedImage = jest.fn(() => null);
    await renderScreen(SellScreen, {
      ...shop,
      products: shop.products.map(product => ({
        ...product,
        thumbnail_paths: [`/${product.code}`],
      })),
      prepare: ({ deviceAdapters }) => Object.assign(deviceAdapters, { CachedImage }),
    });
    fireEvent.press(screen.getByTestId('tile-HD-204'));
    CachedImage.mockClear();

    fireEvent.press(screen.getByTestId('cell-Sage M'));

    const renderedUris = new Set(CachedImage.mock.calls.map(([props]) => props.uri));
    expect([...renderedUris]).toEqual(['https://shop.test/HD-204']);
  });

  test('filters the grid without regard to accents', async () => {
    await renderScreen(SellScreen, shop);

    fireEvent.changeText(screen.getByTestId('product-search'), 'tui do');

    expect(screen.getAllByTestId(/^tile-/)).toEqual([screen.getByTestId('tile-BG-702')]);
  });
});

describe('the checkout', () => {
  test('blocks saving while a line exceeds the stock', async () => {
    await renderCheckout({ qty: 3 });

    expect(screen.getByText('Only 2 left in Sage S')).toBeOnTheScreen();
    expect(screen.getByTestId('save-order')).toBeDisabled();
  });

  test('reduces a failing line to the stock in one tap', async () => {
    await renderCheckout({ qty: 3 });

    fireEvent.press(screen.getByLabelText('Set to 2'));

    expect(screen.getByLabelText('Save order, $160.00')).toBeEnabled();
  });

  test('opens the saved order with the change due', async () => {
    const { navigation } = await renderCheckout();
    fireEvent.changeText(screen.getByLabelText('Paid'), '100');

    fireEvent.press(screen.getByTestId('save-order'));

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'OrderDetail',
        params: { orderId: 'order-1', changeDue: '20.00', isNewSale: true },
      }),
    );
  });

  test('keeps the tabs when the clerk goes back during the save', async () => {
    const { navigation } = await renderCheckout();

    fireEvent.press(screen.getByTestId('save-order'));
    fireEvent.press(screen.getByLabelText('Back'));

    await waitFor(() =>
      expect(navigation.getRootState().routes).toMatchObject([
        { name: 'Home' },
        { name: 'OrderDetail' },
      ]),
    );
  });

  test('shows a refusal and keeps the cart', async () => {
    await renderCheckout({ responses: { 'POST /orders': errorResponse(403, 'forbidden') } });

    fireEvent.press(screen.getByTestId('save-order'));

    expect(await screen.findByText(/do not have permission/)).toBeOnTheScreen();
    expect(screen.getByText('Fleece Hoodie')).toBeOnTheScreen();
  });

  test('explains an unreadable discount beside its field', async () => {
    await renderCheckout();

    fireEvent.changeText(screen.getByLabelText('Discount'), '1,2,3');

    expect(screen.getByText(/^Enter an amount/)).toBeOnTheScreen();
  });
});
