/** @returns {Promise<import('./schema').TransferList>} */
export const listTransfers = (client, params) => client.get('/transfers', params);

/** @returns {Promise<import('./schema').IncomingTransferCount>} */
export const countIncomingTransfers = (client, storeId) =>
  client.get('/transfers/incoming-count', { store: storeId });

/** @returns {Promise<import('./schema').Transfer>} */
export const getTransfer = (client, transferId) => client.get(`/transfers/${transferId}`);

/** @param {import('./schema').CreateTransferRequest} request */
export const createTransfer = (client, request) => client.post('/transfers', request);

/** @param {import('./schema').UpdateTransferRequest} request */
export const updateTransfer = (client, transferId, request) =>
  client.patch(`/transfers/${transferId}`, request);

/** @param {'send' | 'cancel'} action */
export const changeTransferStatus = (client, transferId, action) =>
  client.post(`/transfers/${transferId}/${action}`);

/** @param {import('./schema').ReceiveTransferRequest} request */
export const receiveTransfer = (client, transferId, request) =>
  client.post(`/transfers/${transferId}/receive`, request);
