import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildProduct } from '../../testing/builders';
import { buildPartialPurchase, buildSupplier } from '../../testing/purchasingBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { buildLine } from '../documentLines/lines';
import { PurchaseFormScreen } from './PurchaseFormScreen';

const product = buildProduct();
const supplier = buildSupplier();
const lines = [buildLine(product, product.variants[0], 4)];

const renderForm = options =>
  renderScreen(PurchaseFormScreen, {
    params: { supplier, lines },
    products: [product],
    responses: {
      'GET /suppliers': { items: [supplier], next_cursor: null },
      'POST /product-costs': { items: [{ product_id: product.id, cost: '30.00' }] },
      'POST /purchases': buildPartialPurchase(product),
    },
    ...options,
  });

async function placeOrder({ server, navigation }) {
  fireEvent.press(screen.getByText('Place order'));
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('PurchaseDetail'));
  return server.getRequests('POST /purchases')[0].body;
}

test('values a line at the cost of its product', async () => {
  await renderForm();

  expect(await screen.findByLabelText('Place order, $120.00')).toBeOnTheScreen();
});

test('orders at the cost that was typed', async () => {
  const app = await renderForm();

  fireEvent.changeText(await screen.findByDisplayValue('$30.00'), '27.5');

  expect(await placeOrder(app)).toMatchObject({
    status: 'ordered',
    lines: [{ qty_ordered: 4, unit_cost: '27.50' }],
  });
});

test('cannot be saved while a cost is not an amount', async () => {
  await renderForm();

  fireEvent.changeText(await screen.findByDisplayValue('$30.00'), '1,2,3');

  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

test('asks for a missing supplier', async () => {
  await renderForm({ params: { lines } });

  fireEvent.press(screen.getByText('Place order'));

  expect(await screen.findAllByText('Choose a supplier')).not.toHaveLength(0);
});

test('leaves the cost to the server for a member without view_cost', async () => {
  const app = await renderForm({
    member: buildMember({ role: 'clerk', permissions: ['purchases'] }),
  });

  expect(screen.queryByLabelText('Cost per piece')).toBeNull();
  expect((await placeOrder(app)).lines[0].unit_cost).toBeUndefined();
});
