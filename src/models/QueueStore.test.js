import { times } from 'lodash';
import { when } from 'mobx';

import {
  buildCustomer,
  buildMember,
  buildOrderRequest,
  buildProduct,
  buildStockLevels,
  buildStore,
  buildSyncPage,
  createTestId,
  STORE_ID,
} from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';
import { errorResponse, timeoutResponse } from '../testing/fakeServer';

const product = buildProduct();
const customer = buildCustomer({ balance: '300.00' });
const acceptOrder = ({ body }) => ({ ...body, id: createTestId() });
const rejectOrder = errorResponse(409, 'insufficient_stock', [{ available_qty: 1 }]);

const startApp = options =>
  createTestStores({
    products: [product],
    stockLevels: buildStockLevels(product, 10),
    customers: [customer],
    responses: { 'POST /orders': acceptOrder },
    ...options,
  });

const getQueueKeys = storage => [...storage.values.keys()].filter(key => key.startsWith('queue:'));

const getSentUuids = server =>
  server.getRequests('POST /orders').map(({ body }) => body.client_uuid);

async function reconnect({ stores, deviceAdapters }) {
  deviceAdapters.connectivity.setConnected(true);
  await stores.synchronize();
}

/** Returns an app whose one queued sale the server rejected after the clerk had left checkout. */
async function startAppWithRejectedSale() {
  const app = await startApp({ isOnline: false });
  const request = buildOrderRequest(product, { qty: 2 });
  await app.stores.queue.submitOrder(request);
  app.server.respond('POST /orders', rejectOrder);
  await reconnect(app);
  return { ...app, request };
}

async function switchMember({ stores, server }, member) {
  const profile = { ...stores.session.profile, member, server_time: new Date().toISOString() };
  stores.session.signOut();
  server.respond('GET /me', profile);
  await stores.session.startSession(`token-of-${member.role}`);
  await stores.synchronize();
}

describe('submitting a sale', () => {
  test('stores it before sending it', async () => {
    const { stores, server, storage } = await startApp();
    const request = buildOrderRequest(product);
    let keysWhenSent;
    server.respond('POST /orders', sentRequest => {
      keysWhenSent = getQueueKeys(storage);
      return acceptOrder(sentRequest);
    });

    await stores.queue.submitOrder(request);

    expect(keysWhenSent).toEqual([`queue:${request.client_uuid}`]);
  });

  test('returns the accepted order and leaves no entry', async () => {
    const { stores, storage } = await startApp();
    const request = buildOrderRequest(product);

    const { result } = await stores.queue.submitOrder(request);

    expect(result.client_uuid).toBe(request.client_uuid);
    expect(getQueueKeys(storage)).toEqual([]);
  });

  test('fails and sends nothing when the device cannot store it', async () => {
    const { stores, server, storage } = await startApp();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

    const submission = stores.queue.submitOrder(buildOrderRequest(product));

    await expect(submission).rejects.toMatchObject({ code: 'storage_failed' });
    expect(getSentUuids(server)).toEqual([]);
  });

  test('throws a rejection that arrives at checkout and leaves no entry', async () => {
    const { stores, storage } = await startApp({ responses: { 'POST /orders': rejectOrder } });

    const submission = stores.queue.submitOrder(buildOrderRequest(product));

    await expect(submission).rejects.toMatchObject({
      code: 'insufficient_stock',
      details: [{ available_qty: 1 }],
    });
    expect(getQueueKeys(storage)).toEqual([]);
  });

  test('gives a second tap the same rejection', async () => {
    const { stores } = await startApp({ responses: { 'POST /orders': rejectOrder } });
    const request = buildOrderRequest(product);

    const outcomes = await Promise.allSettled([request, request].map(stores.queue.submitOrder));

    expect(outcomes).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  });

  test('does not wait for a server that never answers', async () => {
    const { stores } = await startApp({ responses: { 'POST /orders': new Promise(() => {}) } });

    const { result } = await stores.queue.submitOrder(buildOrderRequest(product));

    expect(result).toBeNull();
    expect(stores.queue.waitingCount).toBe(1);
  });

  test("dates it by the server's clock", async () => {
    const { stores, server } = await startApp();
    server.respond('GET /me', { ...stores.session.profile, server_time: '2031-05-06T07:00:00Z' });
    await stores.session.refresh();

    const { result } = await stores.queue.submitOrder(buildOrderRequest(product));

    expect(result.sold_at).toMatch(/^2031-05-06T07:0/);
  });

  test.each([
    ['a timeout', timeoutResponse()],
    ['a 401', errorResponse(401, 'unauthenticated')],
    ['a 429', errorResponse(429, 'rate_limited')],
    ['a 503', errorResponse(503, 'service_unavailable')],
  ])('keeps it queued after %s', async (_, response) => {
    const { stores } = await startApp({ responses: { 'POST /orders': response } });

    await stores.queue.submitOrder(buildOrderRequest(product));

    expect(stores.queue.storedEntries).toMatchObject([{ status: 'waiting' }]);
  });
});

describe('sending the queue', () => {
  test('sends each entry once, in order, after a restart', async () => {
    const app = await startApp({ isOnline: false });
    const requests = [1, 2, 3].map(() => buildOrderRequest(product)).reverse();
    for (const request of requests) {
      await app.stores.queue.submitOrder(request);
    }

    const { stores, server } = await app.restart();
    await when(() => stores.queue.entries.length === 0);

    expect(getSentUuids(server)).toEqual(requests.map(request => request.client_uuid));
  });

  test('retries by itself while the network is up and the server is not', async () => {
    const { stores, server } = await startApp({ responses: { 'POST /orders': timeoutResponse() } });
    const { clientUuid } = await stores.queue.submitOrder(buildOrderRequest(product));
    await stores.queue.send();

    server.respond('POST /orders', acceptOrder);
    await when(() => stores.queue.entries.length === 0);

    expect(stores.queue.getResult(clientUuid)).toBeDefined();
  });

  test('sends the entries behind a rejected one', async () => {
    const app = await startApp({ isOnline: false });
    const { queue } = app.stores;
    const first = await queue.submitOrder(buildOrderRequest(product, { qty: 2 }));
    const second = await queue.submitOrder(buildOrderRequest(product));
    app.server.respond('POST /orders', request =>
      request.body.client_uuid === first.clientUuid ? rejectOrder : acceptOrder(request),
    );

    await reconnect(app);

    expect(queue.entries).toMatchObject([{ clientUuid: first.clientUuid, status: 'rejected' }]);
    expect(queue.getResult(second.clientUuid)).toBeDefined();
  });

  test('loads more entries than SQLite takes variables in one statement', async () => {
    const app = await startApp({ isOnline: false });
    const { clientUuid } = await app.stores.queue.submitOrder(buildOrderRequest(product));
    const storedText = app.storage.values.get(`queue:${clientUuid}`);
    times(1000, createTestId).forEach(id =>
      app.storage.values.set(`queue:${id}`, storedText.replaceAll(clientUuid, id)),
    );

    const { stores } = await app.restart({ isOnline: false });

    expect(stores.queue.waitingCount).toBe(1001);
  });

  test('loads the other entries when one is damaged, and keeps its stored text', async () => {
    const app = await startApp({ isOnline: false });
    await app.stores.queue.submitOrder(buildOrderRequest(product));
    app.storage.values.set('queue:damaged', '{"version":1,"value":{"kind"');

    const { stores, storage } = await app.restart({ isOnline: false });

    expect(stores.queue).toMatchObject({ waitingCount: 1, unreadableCount: 1 });
    expect(storage.values.has('queue:damaged')).toBe(true);
  });
});

describe('a rejected entry', () => {
  test('is reported to the audit log once, with its lines and payments', async () => {
    const { stores, server, request } = await startAppWithRejectedSale();

    await stores.synchronize();

    expect(server.getRequests('POST /rejected-requests')).toMatchObject([
      { body: { kind: 'order', error_code: 'insufficient_stock', request } },
    ]);
  });

  test('can be corrected, and keeps its key and time', async () => {
    const { stores, server, request } = await startAppWithRejectedSale();
    const entry = stores.queue.getEntry(request.client_uuid);
    const correctedRequest = { ...entry.request, note: 'Counted again' };
    server.respond('POST /orders', acceptOrder);

    await stores.queue.retryEntry(entry.clientUuid, correctedRequest);

    expect(stores.queue.getResult(entry.clientUuid)).toMatchObject(correctedRequest);
  });

  test('is not discarded before the audit log has it', async () => {
    const app = await startApp({ isOnline: false });
    const { clientUuid } = await app.stores.queue.submitOrder(buildOrderRequest(product));
    app.server.respond('POST /orders', rejectOrder);
    app.server.respond('POST /rejected-requests', timeoutResponse());
    await reconnect(app);

    await expect(app.stores.queue.discardEntry(clientUuid)).rejects.toMatchObject({
      code: 'timeout',
    });
    expect(app.stores.queue.rejectedCount).toBe(1);
  });
});

describe("another member's entry", () => {
  async function startAppWithClerkSale(nextRole) {
    const clerk = buildMember({ id: createTestId(), role: 'clerk' });
    const app = await startApp({ member: clerk, responses: { 'POST /orders': timeoutResponse() } });
    const { clientUuid } = await app.stores.queue.submitOrder(buildOrderRequest(product));
    await switchMember(app, buildMember({ role: nextRole }));
    return { ...app, clientUuid };
  }

  test('survives sign-out and is not sent with the next token', async () => {
    const { stores, server } = await startAppWithClerkSale('manager');

    const tokens = server.getRequests('POST /orders').map(request => request.token);

    expect(tokens).not.toContain('token-of-manager');
    expect(stores.queue).toMatchObject({ waitingCount: 1, ownEntryCount: 0 });
  });

  test("is left out of a manager's retry of all entries", async () => {
    const { stores, server } = await startAppWithClerkSale('manager');
    server.respond('POST /orders', acceptOrder);

    await stores.queue.retryAllEntries();

    expect(stores.queue.waitingCount).toBe(1);
  });

  test('can be submitted by the owner', async () => {
    const { stores, server, clientUuid } = await startAppWithClerkSale('owner');
    server.respond('POST /orders', acceptOrder);

    await stores.queue.retryEntry(clientUuid);

    expect(server.getRequests('POST /orders').at(-1).token).toBe('token-of-owner');
    expect(stores.queue.entries).toEqual([]);
  });
});

describe('cached figures', () => {
  const getQty = stores => stores.stock.getVariantQty(product.id, product.variants[0].id);

  test('stock excludes a queued sale', async () => {
    const { stores } = await startApp({ isOnline: false });

    await stores.queue.submitOrder(buildOrderRequest(product, { qty: 4 }));

    expect(getQty(stores)).toBe(6);
  });

  test('stock excludes an accepted sale while it cannot be refreshed', async () => {
    const { stores, server } = await startApp();
    server.respond('GET /sync/stock-levels', timeoutResponse());

    await stores.queue.submitOrder(buildOrderRequest(product, { qty: 4 }));
    await stores.refreshCaches();

    expect(getQty(stores)).toBe(6);
  });

  test('stock counts an accepted sale once after the refresh', async () => {
    const { stores, server } = await startApp();
    server.respond('GET /sync/stock-levels', buildSyncPage(buildStockLevels(product, 6)));

    await stores.queue.submitOrder(buildOrderRequest(product, { qty: 4 }));
    await stores.refreshCaches();

    expect(getQty(stores)).toBe(6);
  });

  test('stock counts an accepted sale once after switching stores offline', async () => {
    const otherStore = buildStore({ id: createTestId() });
    const { stores, server, deviceAdapters } = await startApp({
      stores: [buildStore(), otherStore],
    });
    server.respond('GET /sync/stock-levels', buildSyncPage(buildStockLevels(product, 6)));
    await stores.queue.submitOrder(buildOrderRequest(product, { qty: 4 }));
    await stores.refreshCaches();
    deviceAdapters.connectivity.setConnected(false);

    stores.session.selectStore(otherStore.id);
    stores.session.selectStore(STORE_ID);
    await when(() => stores.stock.isLoaded);

    expect(getQty(stores)).toBe(6);
  });

  test('a balance includes a queued credit sale and debt payment', async () => {
    const { stores } = await startApp({ isOnline: false });
    const payment = { client_uuid: createTestId(), store_id: STORE_ID, amount: '100.00' };

    await stores.queue.submitOrder(
      buildOrderRequest(product, { customer_id: customer.id, payments: [] }),
    );
    await stores.queue.submitDebtPayment(customer.id, payment);

    expect(stores.customers.getCustomer(customer.id).balance).toBe('250.00');
  });

  test('a customer added offline can be found', async () => {
    const { stores } = await startApp({ isOnline: false });

    await stores.queue.submitCustomer({ id: createTestId(), name: 'Chị Đào', tier: 'retail' });

    expect(stores.customers.searchCustomers('dao')).toMatchObject([{ balance: '0.00' }]);
  });
});
