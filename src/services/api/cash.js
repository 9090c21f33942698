const toJournalParams = ({ storeId, range, method }) => ({
  store: storeId,
  start_date: range.startDate,
  end_date: range.endDate,
  method,
});

/** @returns {Promise<import('./schema').CashEntryList>} */
export const listCashEntries = (client, filter, cursor) =>
  client.get('/cash-entries', { ...toJournalParams(filter), cursor });

/** @returns {Promise<import('./schema').CashSummary>} */
export const getCashSummary = (client, filter) =>
  client.get('/cash-summary', toJournalParams(filter));

/** @param {import('./schema').CreateCashEntryRequest} request */
export const createCashEntry = (client, request) => client.post('/cash-entries', request);

/** @returns {Promise<import('./schema').CashDrawer>} */
export const getCashDrawer = (client, storeId) => client.get('/cash-drawer', { store: storeId });

/** @returns {Promise<import('./schema').DayCloseList>} */
export const listDayCloses = (client, storeId, cursor) =>
  client.get('/day-closes', { store: storeId, cursor });

/** @param {import('./schema').CreateDayCloseRequest} request */
export const createDayClose = (client, request) => client.post('/day-closes', request);
