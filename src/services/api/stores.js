/** @returns {Promise<import('./schema').StoreList>} */
export const listStores = client => client.get('/stores');

/** @param {import('./schema').CreateStoreRequest} request */
export const createStore = (client, request) => client.post('/stores', request);

/** @param {import('./schema').UpdateStoreRequest} request */
export const updateStore = (client, storeId, request) =>
  client.patch(`/stores/${storeId}`, request);

/** @param {import('./schema').UpdateBusinessRequest} request */
export const updateBusiness = (client, businessId, request) =>
  client.patch(`/businesses/${businessId}`, request);
