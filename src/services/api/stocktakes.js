/** @returns {Promise<import('./schema').StocktakeList>} */
export const listStocktakes = (client, params) => client.get('/stocktakes', params);

/** @returns {Promise<import('./schema').Stocktake>} */
export const getStocktake = (client, stocktakeId) => client.get(`/stocktakes/${stocktakeId}`);

/** @returns {Promise<import('./schema').StocktakeTotals>} */
export const getStocktakeTotals = (client, stocktakeId) =>
  client.get(`/stocktakes/${stocktakeId}/totals`);

/** @returns {Promise<import('./schema').StocktakeLineList>} */
export const listStocktakeLines = (client, stocktakeId, params) =>
  client.get(`/stocktakes/${stocktakeId}/lines`, params);

/** @returns {Promise<import('./schema').CountChanges>} */
export const listCountChanges = (client, stocktakeId, changeNumber) =>
  client.get(`/stocktakes/${stocktakeId}/counts`, { after: changeNumber });

/** @param {import('./schema').StartStocktakeRequest} request */
export const startStocktake = (client, request) => client.post('/stocktakes', request);

/** @param {import('./schema').Count[]} lines */
export const recordCounts = (client, stocktakeId, lines) =>
  client.patch(`/stocktakes/${stocktakeId}/lines`, { lines });

/** @param {'zero-uncounted' | 'post' | 'cancel'} action */
export const changeStocktake = (client, stocktakeId, action) =>
  client.post(`/stocktakes/${stocktakeId}/${action}`);
