import { when } from 'mobx';

import {
  buildCustomer,
  buildMember,
  buildProduct,
  buildStockLevels,
  createTestId,
} from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';
import { errorResponse } from '../testing/fakeServer';

const ORDER_ROUTE = 'POST /orders';
const PAYMENT_ROUTE = 'POST /customers/:id/payments';

const product = buildProduct();
const [variant] = product.variants;
const customer = buildCustomer({ balance: '300.00' });
const acceptRequest = ({ body }) => ({ ...body, id: createTestId() });
const stockRejection = errorResponse(409, 'insufficient_stock');
const flushPromises = () => new Promise(setImmediate);

/** Starts the app with a cart of 100.00, whose customer also pays 50.00 of earlier debt. */
async function startAppWithCart(options) {
  const app = await createTestStores({
    products: [product],
    stockLevels: buildStockLevels(product, 10),
    customers: [customer],
    responses: { [ORDER_ROUTE]: acceptRequest, [PAYMENT_ROUTE]: acceptRequest },
    ...options,
  });
  const { current } = app.stores.cart;
  current.setQuantities(product.id, { [variant.id]: 2 });
  current.setCustomer(customer);
  current.setPaymentAmount(0, '150.00');
  current.setAppliesExcessToDebt(true);
  return app;
}

/** Saves the cart, and restarts the app offline while a request to `route` is unanswered. */
async function killAppDuringRequest(app, route) {
  await new Promise(resolve => {
    app.server.respond(route, () => new Promise(resolve));
    app.stores.cart.save();
  });
  const { stores } = await app.restart({ isOnline: false });
  await when(() => !stores.cart.isSaving);
  return stores;
}

async function signIn({ stores, server }, profile) {
  server.respond('GET /me', { ...profile, server_time: new Date().toISOString() });
  await stores.session.startSession(`token-of-${profile.member.id}`);
  await stores.synchronize();
  await when(() => !stores.cart.isSaving);
}

describe('an interrupted save', () => {
  test('queues its debt payment after a kill', async () => {
    const stores = await killAppDuringRequest(await startAppWithCart(), ORDER_ROUTE);

    expect(stores.queue.entries).toMatchObject([
      { kind: 'order', amount: '100.00' },
      { kind: 'debt_payment', amount: '50.00' },
    ]);
  });

  test('does not offer the cart again once its order was accepted', async () => {
    const stores = await killAppDuringRequest(await startAppWithCart(), PAYMENT_ROUTE);

    expect(stores.cart.current.isEmpty).toBe(true);
  });

  test('sends its debt payment after the expired session is renewed', async () => {
    const app = await startAppWithCart();
    const { profile } = app.stores.session;
    app.server.respond(ORDER_ROUTE, errorResponse(401, 'unauthenticated'));
    await app.stores.cart.save();
    app.server.respond(ORDER_ROUTE, acceptRequest);

    await signIn(app, profile);

    expect(app.server.getRequests(PAYMENT_ROUTE)).toMatchObject([{ body: { amount: '50.00' } }]);
  });

  test('does not offer the cart again once the owner has submitted its order', async () => {
    const app = await startAppWithCart({
      member: buildMember({ id: createTestId(), role: 'clerk' }),
    });
    const { cart, queue, session } = app.stores;
    const { profile } = session;
    app.server.respond(ORDER_ROUTE, errorResponse(401, 'unauthenticated'));
    await cart.save();
    app.server.respond(ORDER_ROUTE, acceptRequest);
    await signIn(app, { ...profile, member: buildMember() });
    await queue.retryAllEntries();
    session.signOut();

    await signIn(app, profile);

    expect(cart.current.isEmpty).toBe(true);
  });
});

describe('the correction of a rejected sale', () => {
  async function startAppWithCorrection() {
    const app = await startAppWithCart({ isOnline: false });
    const { cart, queue } = app.stores;
    const { clientUuid } = await cart.save();
    app.server.respond(ORDER_ROUTE, stockRejection);
    app.deviceAdapters.connectivity.setConnected(true);
    await app.stores.synchronize();
    cart.loadQueueEntry(queue.getEntry(clientUuid));
    return { ...app, cart, queue, clientUuid };
  }

  test('is dropped when the sale is retried as it was', async () => {
    const { cart, queue, server, clientUuid } = await startAppWithCorrection();
    server.respond(ORDER_ROUTE, acceptRequest);

    await queue.retryEntry(clientUuid);

    expect(cart.current.isEmpty).toBe(true);
  });

  test('is dropped from the held carts when the sale is discarded', async () => {
    const { cart, queue, clientUuid } = await startAppWithCorrection();
    cart.hold();

    await queue.discardEntry(clientUuid);

    expect(cart.held).toHaveLength(0);
  });

  test('stays open when it is rejected too', async () => {
    const { cart } = await startAppWithCorrection();

    await expect(cart.save()).rejects.toMatchObject({ code: 'insufficient_stock' });

    expect(cart.current.totals.unitCount).toBe(2);
  });

  test('survives signing out and in', async () => {
    const app = await startAppWithCorrection();
    const { profile } = app.stores.session;
    app.stores.session.signOut();
    await flushPromises();

    await signIn(app, profile);

    expect(app.cart.current.correctedUuid).toBe(app.clientUuid);
  });
});
