import { waitFor } from '@testing-library/react-native';
import { when } from 'mobx';

import {
  buildMember,
  buildOrderRequest,
  buildProduct,
  buildStore,
  buildSyncPage,
  createTestId,
  STORE_ID,
} from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';
import { errorResponse, timeoutResponse } from '../testing/fakeServer';

const product = buildProduct();

const findKeys = (storage, part) => [...storage.values.keys()].filter(key => key.includes(part));

/** Changes what `GET /me` answers and announces it, as the server does. */
function changeProfile({ server, stores }, changes) {
  const serverTime = new Date().toISOString();
  server.respond('GET /me', { ...stores.session.profile, ...changes, server_time: serverTime });
  server.sendLiveMessage({ kind: 'member', id: stores.session.member.id });
}

afterEach(() => jest.restoreAllMocks());

describe('the session', () => {
  test('is restored offline with its member and store', async () => {
    const { stores } = await (await createTestStores()).restart({ isOnline: false });

    expect(stores.session).toMatchObject({ isSignedIn: true, isOwner: true, storeId: STORE_ID });
  });

  test.each([
    ['a timeout', timeoutResponse()],
    ['a 503', errorResponse(503, 'service_unavailable')],
  ])('survives %s', async (_, response) => {
    const { stores, server } = await createTestStores();
    server.respond('GET /me', response);

    await stores.synchronize();

    expect(stores.session.isSignedIn).toBe(true);
  });

  test('ends when the server refuses its token', async () => {
    const { stores, server } = await createTestStores();
    server.respond('GET /me', errorResponse(401, 'unauthenticated'));

    await stores.synchronize();

    expect(stores.session).toMatchObject({ isSignedIn: false, isSessionExpired: true });
  });

  test('renews a token that is over a day old', async () => {
    const { stores, server } = await createTestStores();
    server.respond('POST /auth/refresh', { token: 'renewed-token' });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 60 * 60 * 1000);

    await stores.synchronize();

    expect(stores.session.token).toBe('renewed-token');
  });

  test('revokes its token on sign-out', async () => {
    const { stores, server } = await createTestStores();

    stores.session.signOut();

    await waitFor(() =>
      expect(server.getRequests('POST /auth/logout')).toMatchObject([{ token: 'test-token' }]),
    );
  });
});

describe('live updates', () => {
  test('send the token as the first message', async () => {
    const [socket] = (await createTestStores()).server.sockets;

    socket.onopen();

    expect(socket.send).toHaveBeenCalledWith('{"token":"test-token"}');
  });

  test('refresh the caches on an event', async () => {
    const { stores, server } = await createTestStores();
    server.respond('GET /sync/products', buildSyncPage([product]));

    server.sendLiveMessage({ kind: 'product', id: product.id });

    await waitFor(() => expect(stores.catalog.products).toEqual([product]));
  });

  test('reconnect after an interruption and fetch what was missed', async () => {
    const { stores, server } = await createTestStores();
    server.sockets[0].onclose();
    await waitFor(() => expect(server.sockets).toHaveLength(2));
    server.respond('GET /sync/products', buildSyncPage([product]));

    server.sendLiveMessage({ ready: true });

    await waitFor(() => expect(stores.catalog.products).toEqual([product]));
  });

  test('clear fetched data when a permission is withdrawn', async () => {
    const app = await createTestStores();
    app.stores.queryClient.setQueryData(['product'], { cost: '37.13' });

    changeProfile(app, { member: buildMember({ role: 'clerk', permissions: [] }) });
    await when(() => !app.stores.session.hasPermission('view_cost'));

    expect(app.stores.queryClient.getQueryData(['product'])).toBeUndefined();
  });

  test("delete a store's caches when access to it is withdrawn", async () => {
    const app = await createTestStores();

    changeProfile(app, { stores: [buildStore({ id: createTestId() })] });

    await waitFor(() => expect(findKeys(app.storage, STORE_ID)).toEqual([]));
  });

  test('delete every cache on deactivation, but not the queue', async () => {
    const responses = { 'POST /orders': timeoutResponse() };
    const app = await createTestStores({ products: [product], responses });
    await app.stores.queue.submitOrder(buildOrderRequest(product));

    changeProfile(app, { member: null, business: null, stores: [] });

    await waitFor(() => expect(findKeys(app.storage, 'cache:')).toEqual([]));
    expect(findKeys(app.storage, 'queue:')).toHaveLength(1);
  });
});
