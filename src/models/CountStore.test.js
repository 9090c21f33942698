import { sum, times } from 'lodash';

import { buildMember, createTestId } from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';
import { errorResponse, timeoutResponse } from '../testing/fakeServer';
import { buildStocktake, buildStocktakeResponses } from '../testing/stocktakeBuilders';

const UPLOAD_ROUTE = 'PATCH /stocktakes/:id/lines';
const stocktake = buildStocktake();
const [firstId, secondId] = times(2, createTestId);

async function openStocktake(serverCounts) {
  const responses = buildStocktakeResponses(stocktake, serverCounts);
  const app = await createTestStores({ responses });
  await app.stores.counts.trackStocktake(stocktake);
  return { ...app, responses, counts: app.stores.counts.getCounts(stocktake) };
}

async function recordOffline({ deviceAdapters, counts }, quantities) {
  deviceAdapters.connectivity.setConnected(false);
  counts.record(quantities);
  await counts.synchronize();
}

test('resumes offline after a restart, with its own counts and those of other devices', async () => {
  const app = await openStocktake([{ variant_id: firstId, counted: 4 }]);
  await recordOffline(app, { [secondId]: 0 });

  const { stores } = await app.restart({ isOnline: false });
  const counts = stores.counts.getCounts(stores.counts.listStocktakes(stocktake.store_id)[0]);
  await counts.loading;

  expect(counts.quantities).toEqual({ [firstId]: 4, [secondId]: 0 });
});

test('uploads an offline count with the time at which it was typed', async () => {
  const app = await openStocktake();
  await recordOffline(app, { [firstId]: 7 });
  const { countedAt } = app.counts.pendingCounts[0];

  const { stores, server } = await app.restart();
  await stores.synchronize();

  expect(server.getRequests(UPLOAD_ROUTE).map(request => request.body.lines)).toEqual([
    [{ variant_id: firstId, counted: 7, counted_at: countedAt }],
  ]);
});

test('keeps a count pending after a timeout', async () => {
  const { server, counts } = await openStocktake();
  server.respond(UPLOAD_ROUTE, timeoutResponse());

  counts.record({ [firstId]: 7 });
  await counts.synchronize();

  expect(counts.pendingCounts).toMatchObject([{ counted: 7 }]);
});

test('keeps a count that is typed while the earlier one uploads', async () => {
  const { server, responses, counts } = await openStocktake();
  server.respond(UPLOAD_ROUTE, request => {
    counts.record({ [firstId]: 12 });
    return responses[UPLOAD_ROUTE](request);
  });

  counts.record({ [firstId]: 1 });
  await counts.synchronize();
  counts.scheduleUpload.cancel();

  expect(counts.pendingCounts).toMatchObject([{ counted: 12 }]);
});

test('keeps a refused count visible, and uploads the others', async () => {
  const { server, responses, counts } = await openStocktake();
  server.respond(UPLOAD_ROUTE, request =>
    request.body.lines.some(line => line.variant_id === firstId)
      ? errorResponse(409, 'invalid_state', [{ line_id: firstId }])
      : responses[UPLOAD_ROUTE](request),
  );

  counts.record({ [firstId]: 1, [secondId]: 2 });
  await counts.synchronize();

  expect(counts.rejectedCounts).toMatchObject([{ id: firstId }]);
  expect(counts.serverQuantities).toEqual({ [secondId]: 2 });
});

test('never uploads counts with the token of another member', async () => {
  const { stores, server, counts } = await openStocktake();
  const profile = await stores.client.get('/me');
  server.respond('GET /me', { ...profile, member: buildMember({ id: createTestId() }) });
  await stores.session.refresh();

  counts.record({ [firstId]: 1 });
  await counts.synchronize();

  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('deletes what it stored once the stocktake is closed', async () => {
  const { stores, storage } = await openStocktake([{ variant_id: firstId, counted: 4 }]);

  await stores.counts.trackStocktake({ ...stocktake, status: 'posted' });

  expect(stores.counts.stocktakesById).toEqual({});
  expect((await storage.getAllKeys()).filter(key => key.includes(stocktake.id))).toEqual([]);
});

test('stores 60,000 offline counts in values under 1 MB', async () => {
  const app = await openStocktake();

  await recordOffline(app, Object.fromEntries(times(60000, () => [createTestId(), 10])));
  await app.counts.saveLocalCounts();

  const values = Object.values(await app.storage.getMany(await app.storage.getAllKeys()));
  const lengths = values.map(value => value.length);
  expect(sum(lengths)).toBeGreaterThan(5000000);
  expect(Math.max(...lengths)).toBeLessThan(1000000);
});
