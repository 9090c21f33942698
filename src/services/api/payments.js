/** @returns {Promise<import('./schema').PaymentPage>} */
export const listPayments = (client, customerId, cursor) =>
  client.get('/payments', { customer: customerId, cursor });

/** @returns {Promise<import('./schema').Payment>} */
export const getPayment = (client, id) => client.get(`/payments/${id}`);

/** @param {import('./schema').VoidPaymentRequest} request */
export const voidPayment = (client, id, request) => client.post(`/payments/${id}/void`, request);

/** @param {import('./schema').CreateWriteOffRequest} request */
export const createWriteOff = (client, customerId, request) =>
  client.post(`/customers/${customerId}/write-offs`, request);
