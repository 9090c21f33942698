const PATHS_BY_KIND = {
  order: () => '/orders',
  debt_payment: entry => `/customers/${entry.customerId}/payments`,
  customer: () => '/customers',
};

/** Sends a queue entry's request. The server answers a repeat with the same resource. */
export const sendQueueEntry = (client, entry) =>
  client.post(PATHS_BY_KIND[entry.kind](entry), entry.request);

/** Records a rejected queue entry in the audit log. */
export const reportRejectedEntry = (client, entry, storeId) =>
  client.post('/rejected-requests', {
    client_uuid: entry.clientUuid,
    store_id: storeId,
    kind: entry.kind,
    error_code: entry.error.code,
    request: { ...entry.request, customer_id: entry.customerId ?? undefined },
  });
