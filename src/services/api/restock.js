/** @returns {Promise<import('./schema').RestockSuggestionList>} */
export const listRestockSuggestions = (client, params) =>
  client.get('/restock-suggestions', params);

/** @returns {Promise<import('./schema').RestockCount>} */
export const countRestockSuggestions = (client, storeId) =>
  client.get('/restock-suggestions/count', { store: storeId });
