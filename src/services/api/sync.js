import { MAX_PAGE_SIZE } from '../../constants/limits';

// The reads that fill the device's caches. A `list…Changes` page is
// {items, deleted_ids, next_cursor, has_more, is_reset}.

export const listProductChanges = (client, cursor) => client.get('/sync/products', { cursor });

export const listCustomerChanges = (client, cursor) => client.get('/sync/customers', { cursor });

export const listStockChanges = (client, storeId, cursor) =>
  client.get('/sync/stock-levels', { store: storeId, cursor });

export const listOrdersOfDate = (client, storeId, date, cursor) =>
  client.get('/orders', {
    store: storeId,
    start_date: date,
    end_date: date,
    limit: MAX_PAGE_SIZE,
    cursor,
  });

export const listLastPrices = (client, customerId) =>
  client.get(`/customers/${customerId}/last-prices`);
