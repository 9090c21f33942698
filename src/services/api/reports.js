/**
 * The stores and dates of a report. Without `storeId` it covers every accessible store.
 * @typedef {{storeId?: string, startDate: string, endDate: string}} ReportScope
 */

const toParams = ({ storeId, startDate, endDate }) => ({
  store: storeId,
  start_date: startDate,
  end_date: endDate,
});

/** @returns {Promise<import('./schema').SalesReport>} */
export const getSalesReport = (client, scope) => client.get('/reports/summary', toParams(scope));

/** @returns {Promise<import('./schema').SalesTrend>} */
export const getSalesTrend = (client, scope, interval) =>
  client.get('/reports/trend', { ...toParams(scope), interval });

/** @returns {Promise<import('./schema').BestSellerList>} */
export const listBestSellers = (client, scope, page) =>
  client.get('/reports/best-sellers', { ...toParams(scope), ...page });

/** @returns {Promise<import('./schema').VariantSalesReport>} */
export const getVariantSales = (client, scope, productId) =>
  client.get('/reports/variants', { ...toParams(scope), product: productId });

/** @returns {Promise<import('./schema').CustomerSalesList>} */
export const listCustomerSales = (client, scope, cursor) =>
  client.get('/reports/customers', { ...toParams(scope), cursor });

/** @returns {Promise<import('./schema').ClerkSalesReport>} */
export const getClerkSales = (client, scope) => client.get('/reports/clerks', toParams(scope));

/** @returns {Promise<import('./schema').StockValueReport>} */
export const getStockValue = (client, storeId) =>
  client.get('/reports/stock-value', { store: storeId });

/** @returns {Promise<import('./schema').NegativeStockList>} */
export const listNegativeStock = (client, storeId, cursor) =>
  client.get('/reports/negative-stock', { store: storeId, cursor });

/** @returns {Promise<import('./schema').SlowStockList>} */
export const listSlowStock = (client, { storeId, dayCount }, cursor) =>
  client.get('/reports/slow-stock', { store: storeId, day_count: dayCount, cursor });
