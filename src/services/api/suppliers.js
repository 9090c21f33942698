/** @returns {Promise<import('./schema').SupplierList>} */
export const listSuppliers = (client, params) => client.get('/suppliers', params);

/** @returns {Promise<import('./schema').Supplier>} */
export const getSupplier = (client, supplierId) => client.get(`/suppliers/${supplierId}`);

/** @param {import('./schema').CreateSupplierRequest} request */
export const createSupplier = (client, request) => client.post('/suppliers', request);

/** @param {import('./schema').UpdateSupplierRequest} request */
export const updateSupplier = (client, supplierId, request) =>
  client.patch(`/suppliers/${supplierId}`, request);

export const deleteSupplier = (client, supplierId) => client.delete(`/suppliers/${supplierId}`);

/** @returns {Promise<import('./schema').SupplierEntryList>} */
export const listSupplierEntries = (client, supplierId, params) =>
  client.get(`/suppliers/${supplierId}/entries`, params);

/** @param {import('./schema').CreateSupplierPaymentRequest} request */
export const createSupplierPayment = (client, supplierId, request) =>
  client.post(`/suppliers/${supplierId}/payments`, request);
