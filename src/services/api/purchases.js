/** @returns {Promise<import('./schema').PurchaseList>} */
export const listPurchases = (client, params) => client.get('/purchases', params);

/** @returns {Promise<import('./schema').Purchase>} */
export const getPurchase = (client, purchaseId) => client.get(`/purchases/${purchaseId}`);

/** @param {import('./schema').CreatePurchaseRequest} request */
export const createPurchase = (client, request) => client.post('/purchases', request);

/** @param {import('./schema').UpdatePurchaseRequest} request */
export const updatePurchase = (client, purchaseId, request) =>
  client.patch(`/purchases/${purchaseId}`, request);

/** @param {'order' | 'close' | 'cancel'} action */
export const changePurchaseStatus = (client, purchaseId, action) =>
  client.post(`/purchases/${purchaseId}/${action}`);

/** @param {import('./schema').ReceivePurchaseRequest} request */
export const receivePurchase = (client, purchaseId, request) =>
  client.post(`/purchases/${purchaseId}/receive`, request);

/** @param {import('./schema').ReturnPurchaseRequest} request */
export const returnPurchase = (client, purchaseId, request) =>
  client.post(`/purchases/${purchaseId}/returns`, request);

/** @returns {Promise<import('./schema').ProductCostList>} */
export const listProductCosts = (client, productIds) =>
  client.post('/product-costs', { product_ids: productIds });

/**
 * @param {import('./schema').CostOfferLine[]} lines
 * @returns {Promise<import('./schema').CostOfferList>}
 */
export const listCostOffers = (client, lines) => client.post('/cost-offers', { lines });
