/** @returns {Promise<import('./schema').OrderPage>} */
export const listOrders = (client, params) => client.get('/orders', params);

/** @returns {Promise<import('./schema').Order>} */
export const getOrder = (client, orderId) => client.get(`/orders/${orderId}`);

/** @param {import('./schema').AddOrderPaymentRequest} request */
export const addOrderPayment = (client, orderId, request) =>
  client.post(`/orders/${orderId}/payments`, request);

/**
 * @param {import('./schema').PreviewReturnRequest} request
 * @returns {Promise<import('./schema').ReturnPreview>}
 */
export const previewReturn = (client, orderId, request) =>
  client.post(`/orders/${orderId}/return-preview`, request);

/** @param {import('./schema').CreateReturnRequest} request */
export const createReturn = (client, orderId, request) =>
  client.post(`/orders/${orderId}/returns`, request);

/**
 * @param {import('./schema').CreateExchangeRequest} request
 * @returns {Promise<import('./schema').Order>} The new order.
 */
export const createExchange = (client, orderId, request) =>
  client.post(`/orders/${orderId}/exchanges`, request);

/** @returns {Promise<import('./schema').VoidPreview>} */
export const previewOrderVoid = (client, orderId) => client.get(`/orders/${orderId}/void-preview`);

/** @param {import('./schema').VoidOrderRequest} request */
export const voidOrder = (client, orderId, request) =>
  client.post(`/orders/${orderId}/void`, request);
