/** @returns {Promise<import('./schema').ProductStock>} */
export const getProductStock = (client, productId) => client.get(`/products/${productId}/stock`);

/** @returns {Promise<import('./schema').StockHistory>} */
export const listStockHistory = (client, productId, params) =>
  client.get(`/products/${productId}/stock-history`, params);

/**
 * @param {import('./schema').CreateStockAdjustmentRequest} request
 * @returns {Promise<import('./schema').StockAdjustment>}
 */
export const createStockAdjustment = (client, request) =>
  client.post('/stock-adjustments', request);
