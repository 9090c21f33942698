import { AppState } from 'react-native';

import { createRootStore } from '../models/createRootStore';
import { startRootStore } from '../models/startRootStore';
import { buildBusiness, buildMember, buildStore, buildSyncPage, buildUser } from './builders';
import { createFakeServer } from './fakeServer';
import { createMemoryStorage } from './memoryStorage';
import { createTestDeviceAdapters } from './testDeviceAdapters';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

/** Answers a first sync with `items`, and every later one with no change. */
const respondWithFullCopy =
  items =>
  ({ query }) =>
    query.cursor ? buildSyncPage([]) : buildSyncPage(items, { is_reset: true });

async function startStores({ server, storage, isConnected }) {
  const serverAddress = 'https://shop.test';
  const deviceAdapters = createTestDeviceAdapters({ storage, isConnected, serverAddress });
  const stores = createRootStore({
    deviceAdapters,
    httpAdapter: server.httpAdapter,
    openSocket: server.openSocket,
    // A garbage collection timer would keep Jest running.
    queryOptions: { gcTime: Infinity },
  });
  const stop = await startRootStore(stores, AppState);
  stopFunctions.push(stop);

  return {
    stores,
    server,
    storage,
    deviceAdapters,
    /** Starts the app again on the same storage and server, as after it was killed. */
    async restart({ isOnline = true } = {}) {
      await new Promise(setImmediate);
      stop();
      return startStores({ server, storage, isConnected: isOnline });
    },
  };
}

/** Starts the real stores on memory storage and a fake server, signed in and synchronized. */
export async function createTestStores({
  isSignedIn = true,
  isOnline = true,
  user = buildUser(),
  member = buildMember(),
  business = member && buildBusiness(),
  stores = member ? [buildStore()] : [],
  products = [],
  stockLevels = [],
  customers = [],
  responses,
} = {}) {
  const server = createFakeServer({
    'GET /me': () => ({ user, member, business, stores, server_time: new Date().toISOString() }),
    'POST /auth/logout': {},
    'GET /sync/products': respondWithFullCopy(products),
    'GET /sync/stock-levels': respondWithFullCopy(stockLevels),
    'GET /sync/customers': respondWithFullCopy(customers),
    'GET /customers/:id/last-prices': { items: [] },
    'GET /orders': { items: [], next_cursor: null },
    'POST /rejected-requests': {},
    ...responses,
  });
  const app = await startStores({ server, storage: createMemoryStorage(), isConnected: true });
  if (isSignedIn) {
    await app.stores.session.startSession('test-token');
    await app.stores.synchronize();
  }
  app.deviceAdapters.connectivity.setConnected(isOnline);
  return app;
}
