/** @param {import('./schema').UpdateCustomerRequest} request */
export const updateCustomer = (client, id, request) => client.patch(`/customers/${id}`, request);

/** @returns {Promise<import('./schema').CustomerEntryList>} */
export const listCustomerEntries = (client, id, cursor) =>
  client.get(`/customers/${id}/entries`, { cursor });

/** @returns {Promise<import('./schema').DebtAgeing>} */
export const getCustomerAgeing = (client, id) => client.get(`/customers/${id}/ageing`);
