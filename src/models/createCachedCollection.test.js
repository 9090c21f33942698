import { chunk, range } from 'lodash';

import {
  buildOrderRequest,
  buildProduct,
  buildStockLevels,
  buildSyncPage,
  createTestId,
} from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';
import { errorResponse, timeoutResponse } from '../testing/fakeServer';

const ONE_MEGABYTE = 1000 * 1000;

const findKeys = (storage, part) => [...storage.values.keys()].filter(key => key.includes(part));

const getLastCursor = (server, path) => server.getRequests(`GET ${path}`).at(-1).query.cursor;

/** Serves `items` in pages whose cursor is the next page's index. */
function respondInPages(items, pageSize) {
  const pages = chunk(items, pageSize);
  return ({ query: { cursor = '0' } }) => {
    const index = Number(cursor);
    return buildSyncPage(pages[index] ?? [], {
      next_cursor: String(Math.min(index + 1, pages.length)),
      has_more: index + 1 < pages.length,
      is_reset: index === 0,
    });
  };
}

describe('refreshing', () => {
  const [hoodie, tee] = [buildProduct(), buildProduct({ name: 'Pocket Tee' })];

  async function applyPageAndRestart(page) {
    const app = await createTestStores({ products: [hoodie, tee] });
    app.server.respond('GET /sync/products', page);
    await app.stores.catalog.refresh();
    return (await app.restart({ isOnline: false })).stores.catalog;
  }

  test('stores changes and deletions', async () => {
    const renamedTee = { ...tee, name: 'Ringer Tee' };

    const catalog = await applyPageAndRestart(
      buildSyncPage([renamedTee], { deleted_ids: [hoodie.id] }),
    );

    expect(catalog.products).toEqual([renamedTee]);
  });

  test('replaces the copy when the server starts a full one', async () => {
    const catalog = await applyPageAndRestart(buildSyncPage([tee], { is_reset: true }));

    expect(catalog.products).toEqual([tee]);
  });

  test('keeps the copy when the server cannot be reached', async () => {
    const catalog = await applyPageAndRestart(timeoutResponse());

    expect(catalog).toMatchObject({ isLoaded: true, products: [tee, hoodie] });
  });

  test('drops a cursor that the server refuses', async () => {
    const { stores, server } = await createTestStores({ products: [hoodie] });
    server.respond('GET /sync/products', errorResponse(400, 'invalid_request'));

    await stores.catalog.refresh();
    await stores.catalog.refresh();

    expect(getLastCursor(server, '/sync/products')).toBeUndefined();
  });

  test('never stores a cursor without the items before it', async () => {
    const app = await createTestStores({ products: [hoodie] });
    app.server.respond('GET /sync/products', buildSyncPage([tee], { next_cursor: 'after-tee' }));
    jest.spyOn(app.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    await app.stores.catalog.refresh();
    app.server.respond('GET /sync/products', buildSyncPage([], { next_cursor: 'after-tee' }));
    await app.stores.catalog.refresh();

    const { catalog } = (await app.restart({ isOnline: false })).stores;

    expect(catalog).toMatchObject({ cursor: 'after-tee', products: [tee, hoodie] });
  });
});

describe.each([
  ['truncated', '{"version":1,"value":[{"id"'],
  ['of another version', '{"version":0,"value":[]}'],
  ['of the wrong shape', '{"version":1,"value":[{"id":7}]}'],
])('a chunk that is %s', (_, text) => {
  const product = buildProduct();

  async function startAppWithDamagedChunk() {
    const app = await createTestStores({ products: [product], isOnline: false });
    await app.stores.queue.submitOrder(buildOrderRequest(product));
    app.storage.values.set(findKeys(app.storage, 'products:0')[0], text);
    return app.restart({ isOnline: false });
  }

  test('is fetched again', async () => {
    const { stores, deviceAdapters } = await startAppWithDamagedChunk();

    deviceAdapters.connectivity.setConnected(true);
    await stores.catalog.refresh();

    expect(stores.catalog.products).toEqual([product]);
  });

  test('does not take the queue with it', async () => {
    const { stores } = await startAppWithDamagedChunk();

    expect(stores.queue.waitingCount).toBe(1);
  });
});

describe('with 5,000 products of 12 variants', () => {
  const products = range(5000).map(index =>
    buildProduct({
      code: `HD-${index}`,
      name: '加绒连帽卫衣 Áo nỉ có mũ',
      colors: ['黑色', 'Đỏ đô', 'Sage'],
      sizes: ['S', 'M', 'L', 'XL'],
    }),
  );
  const stockLevels = products.flatMap(product => buildStockLevels(product, 10));

  const startLargeApp = options =>
    createTestStores({
      responses: {
        'GET /sync/products': respondInPages(products, 500),
        'GET /sync/stock-levels': respondInPages(stockLevels, 5000),
        'POST /orders': ({ body }) => ({ ...body, id: createTestId() }),
      },
      ...options,
    });

  test('an offline restart loads them and 200 queued orders, from values under 1 MB', async () => {
    const app = await startLargeApp({ isOnline: false });
    for (const product of products.slice(0, 200)) {
      await app.stores.queue.submitOrder(buildOrderRequest(product));
    }

    const { stores, storage } = await app.restart({ isOnline: false });

    const byteCounts = [...storage.values.values()].map(value => new Blob([value]).size);
    expect(stores.catalog.products).toHaveLength(5000);
    expect(stores.queue.waitingCount).toBe(200);
    expect(Math.max(...byteCounts)).toBeLessThan(ONE_MEGABYTE);
  });

  test('a sale rewrites one stock chunk and no catalogue chunk', async () => {
    const { stores, server, storage } = await startLargeApp();
    const setMany = jest.spyOn(storage, 'setMany');
    server.respond('GET /sync/stock-levels', buildSyncPage([{ ...stockLevels[0], qty: 9 }]));

    await stores.queue.submitOrder(buildOrderRequest(products[0]));
    await stores.refreshCaches();

    const writtenKeys = new Set(setMany.mock.calls.flatMap(([values]) => Object.keys(values)));
    const chunkNames = [...writtenKeys].flatMap(key => key.match(/(products|stock):\d+$/g) ?? []);
    expect(chunkNames).toEqual(['stock:0']);
  });

  test('a refresh after a restart asks only for what changed', async () => {
    const { stores, server } = await (await startLargeApp()).restart();
    const earlierRequestCount = server.getRequests('GET /sync/products').length;

    await stores.refreshCaches();

    const requests = server.getRequests('GET /sync/products').slice(earlierRequestCount);
    expect(new Set(requests.map(({ query }) => query.cursor))).toEqual(new Set(['10']));
  });
});
