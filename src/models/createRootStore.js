import { QueryClient } from '@tanstack/react-query';
import { noop } from 'lodash';

import { createApiClient } from '../services/api/client';
import { RootStore } from './RootStore';

// The API client fails at once when offline and screens offer a retry, so TanStack Query neither
// pauses nor retries. `RootStore.synchronize` refetches on reconnect and in the foreground.
const QUERY_OPTIONS = { networkMode: 'always', retry: false, refetchOnWindowFocus: false };

/** Tests pass `httpAdapter` (an axios adapter), `openSocket` and `queryOptions`. */
export function createRootStore({
  deviceAdapters,
  httpAdapter,
  openSocket = url => new WebSocket(url),
  queryOptions,
}) {
  const client = createApiClient({
    httpAdapter,
    getContext: () => ({
      serverAddress: root.session.serverAddress,
      token: root.session.token,
      isOnline: root.connection.isOnline,
    }),
    onSettled({ token, error }) {
      root.connection.setServerReachable(!error?.isOutcomeUnknown);
      if (error?.code === 'unauthenticated') {
        root.session.expireToken(token);
      } else if (error?.code === 'forbidden') {
        root.session.refresh().catch(noop);
      }
    },
  });
  const options = { ...QUERY_OPTIONS, ...queryOptions };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  const { storage } = deviceAdapters;
  const root = RootStore.create({}, { client, deviceAdapters, openSocket, queryClient, storage });
  return root;
}
