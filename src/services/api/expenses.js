/** @returns {Promise<import('./schema').ExpenseList>} */
export const listExpenses = (client, { storeId, range, category, cursor }) =>
  client.get('/expenses', {
    store: storeId,
    start_date: range?.startDate,
    end_date: range?.endDate,
    category,
    cursor,
  });

/** @returns {Promise<import('./schema').ExpenseCategoryList>} */
export const listExpenseCategories = (client, storeId) =>
  client.get('/expense-categories', { store: storeId });

/** @returns {Promise<import('./schema').Expense>} */
export const getExpense = (client, id) => client.get(`/expenses/${id}`);

/** @param {import('./schema').CreateExpenseRequest} request */
export const createExpense = (client, request) => client.post('/expenses', request);

/** @param {import('./schema').UpdateExpenseRequest} request */
export const updateExpense = (client, id, request) => client.patch(`/expenses/${id}`, request);

export const deleteExpense = (client, id) => client.delete(`/expenses/${id}`);
