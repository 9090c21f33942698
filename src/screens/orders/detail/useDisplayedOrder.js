import { useEffect } from 'react';

import { useStores } from '../../../context/StoresContext';
import { useOrder } from '../../../queries/orders';
import { buildQueuedOrder } from './queuedOrder';

/**
 * Returns the freshest copy of an order: the server's, else the device's, else its queue `entry`.
 * A queued sale turns into its order when it syncs. Call it from an observer.
 */
export function useDisplayedOrder({ orderId, clientUuid }) {
  const stores = useStores();
  const { queue, todayOrders } = stores;
  const entry = clientUuid && queue.getEntry(clientUuid);
  const syncedOrder = clientUuid && queue.getResult(clientUuid);
  const id = orderId ?? syncedOrder?.id;
  const query = useOrder(id);

  useEffect(() => {
    if (query.data) {
      todayOrders.saveOrder(query.data);
    }
  }, [query.data, todayOrders]);

  const isRefused = query.error?.isTransient === false;
  const deviceOrder = id
    ? todayOrders.getOrder(id) ?? syncedOrder
    : entry && buildQueuedOrder(entry, stores);
  return {
    query,
    entry,
    order: query.data ?? (isRefused ? undefined : deviceOrder),
    isDiscarded: !id && !entry,
  };
}
