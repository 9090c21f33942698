import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildProduct, buildSyncPage } from '../../testing/builders';
import { createTestStores } from '../../testing/createTestStores';

const product = buildProduct();

test('synchronizes when the network comes back', async () => {
  const { stores, server, deviceAdapters } = await createTestStores({ isOnline: false });
  server.respond('GET /sync/products', buildSyncPage([product]));

  deviceAdapters.connectivity.setConnected(true);

  await waitFor(() => expect(stores.catalog.products).toEqual([product]));
});

test('synchronizes when the app returns to the foreground', async () => {
  const { stores, server } = await createTestStores();
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  changeAppState('background');
  server.respond('GET /sync/products', buildSyncPage([product]));

  changeAppState('active');

  await waitFor(() => expect(stores.catalog.products).toEqual([product]));
});
