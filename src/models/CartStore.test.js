import {
  buildCustomer,
  buildOrderRequest,
  buildProduct,
  buildStockLevels,
  buildStore,
  createTestId,
} from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';
import { errorResponse } from '../testing/fakeServer';

const product = buildProduct();
const [variant] = product.variants;
const wholesaler = buildCustomer({ balance: '300.00', credit_limit: '350.00' });
const acceptRequest = ({ body }) => ({ ...body, id: createTestId() });
const rejectFirstLine = ({ body }) =>
  errorResponse(409, 'insufficient_stock', [{ line_id: body.lines[0].id, available_qty: 1 }]);

/** Starts the app with `qty` of one variant in the cart and 10 in stock. */
async function startApp({ qty = 2, ...options } = {}) {
  const app = await createTestStores({
    products: [product],
    stockLevels: buildStockLevels(product, 10),
    customers: [wholesaler],
    responses: { 'POST /orders': acceptRequest, 'POST /customers/:id/payments': acceptRequest },
    ...options,
  });
  app.stores.cart.current.setQuantities(product.id, { [variant.id]: qty });
  return { ...app, cart: app.stores.cart };
}

describe('prices and payment', () => {
  test('a walk-in pays the retail total', async () => {
    const { cart } = await startApp();

    expect(cart.current.settlement.paid).toBe('160.00');
  });

  test('a wholesale customer owes the wholesale total', async () => {
    const { cart } = await startApp();

    cart.current.setCustomer(wholesaler);

    expect(cart.current.settlement).toMatchObject({ paid: '0.00', owed: '100.00' });
  });

  test("the clerk's price survives a change of tier", async () => {
    const { cart } = await startApp();
    cart.current.setPrice(product.id, '45.00');

    cart.current.setTier('wholesale');

    expect(cart.current.totals.total).toBe('90.00');
  });

  test('the second payment of a split covers the remainder', async () => {
    const { cart } = await startApp();
    cart.current.addPayment();

    cart.current.setPaymentAmount(0, '60.00');

    expect(cart.current.paymentAmounts).toEqual(['60.00', '100.00']);
  });

  test('the credit excess includes the earlier balance', async () => {
    const { cart } = await startApp();

    cart.current.setCustomer(wholesaler);

    expect(cart.current.creditExcess).toBe('50.00');
  });
});

describe('problem', () => {
  test.each([
    ['insufficient_stock', cart => cart.setQuantities(product.id, { [variant.id]: 11 })],
    ['invalid_discount', cart => cart.setDiscount('160.01')],
    ['invalid_payment', cart => cart.setPaymentAmount(0, null)],
    ['walk_in_unpaid', cart => cart.setPaymentAmount(0, '159.99')],
  ])('is %s', async (code, editCart) => {
    const { cart } = await startApp();

    editCart(cart.current);

    expect(cart.problem).toBe(code);
  });

  test('ignores the stock of a store that allows negative stock', async () => {
    const { cart } = await startApp({
      qty: 11,
      stores: [buildStore({ allow_negative_stock: true })],
    });

    expect(cart.problem).toBeNull();
  });
});

describe('saving', () => {
  test('starts an empty cart with a new key', async () => {
    const { cart } = await startApp();

    const { clientUuid } = await cart.save();

    expect(cart.current.isEmpty).toBe(true);
    expect(cart.clientUuid).not.toBe(clientUuid);
  });

  test('keeps the cart when the device cannot store the order', async () => {
    const { cart, storage } = await startApp();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(cart.save()).rejects.toMatchObject({ code: 'storage_failed' });

    expect(cart.current.totals.unitCount).toBe(2);
  });

  test('marks the line that the server refuses', async () => {
    const { cart } = await startApp({ responses: { 'POST /orders': rejectFirstLine } });

    await expect(cart.save()).rejects.toMatchObject({ code: 'insufficient_stock' });

    expect(cart.getShortages(cart.current.items[0])).toEqual([{ variant, availableQty: 1 }]);
  });

  test('queues the excess as a debt payment after the order', async () => {
    const { cart, stores } = await startApp({ isOnline: false });
    cart.current.setCustomer(wholesaler);
    cart.current.setPaymentAmount(0, '150.00');
    cart.current.setAppliesExcessToDebt(true);

    await cart.save();

    expect(stores.queue.entries).toMatchObject([
      { kind: 'order', request: { payments: [{ amount: '100.00' }] } },
      { kind: 'debt_payment', request: { amount: '50.00' } },
    ]);
  });

  test('sends a correction with the key and time of the rejected sale', async () => {
    const { cart, stores, server, deviceAdapters } = await startApp({ isOnline: false });
    const { clientUuid } = await cart.save();
    server.respond('POST /orders', rejectFirstLine);
    deviceAdapters.connectivity.setConnected(true);
    await stores.synchronize();
    const entry = stores.queue.getEntry(clientUuid);
    server.respond('POST /orders', acceptRequest);
    cart.loadQueueEntry(entry);
    cart.current.setQuantities(product.id, { [variant.id]: 1 });

    const { result } = await cart.save();

    expect(result).toMatchObject({
      client_uuid: clientUuid,
      sold_at: entry.request.sold_at,
      lines: [{ qty: 1 }],
    });
  });
});

describe('other carts', () => {
  const soldLine = { variant_id: variant.id, qty: 4, unit_price: '45.00' };
  const order = buildOrderRequest(product, { lines: [soldLine, { ...soldLine, qty: -1 }] });

  test('resuming a held cart holds the open one', async () => {
    const { cart } = await startApp({ qty: 2 });
    cart.hold();
    cart.current.setQuantities(product.id, { [variant.id]: 5 });

    cart.resume(cart.held[0].clientUuid);

    expect([cart.current, ...cart.held].map(({ totals }) => totals.unitCount)).toEqual([2, 5]);
  });

  test("ordering again takes the quantities first sold, at today's price", async () => {
    const { cart } = await startApp();

    cart.loadOrder(order);

    expect(cart.current.lines).toEqual([{ ...soldLine, unit_price: '50.00' }]);
  });

  test('a copy keeps the price and leaves out returned units', async () => {
    const { cart } = await startApp();

    cart.loadOrder(order, { isCopy: true });

    expect(cart.current.lines).toEqual([{ ...soldLine, qty: 3 }]);
  });
});
