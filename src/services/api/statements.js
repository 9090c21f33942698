import { MAX_PAGE_SIZE } from '../../constants/limits';

/** @returns {Promise<import('./schema').Statement>} */
export const getStatement = (client, customerId, { startDate, endDate }) =>
  client.get(`/customers/${customerId}/statement`, { start_date: startDate, end_date: endDate });

/**
 * Reads every page.
 * @returns {Promise<import('./schema').Statement[]>}
 */
export async function listDebtorStatements(client, { startDate, endDate }) {
  const params = { start_date: startDate, end_date: endDate, limit: MAX_PAGE_SIZE };
  const statements = [];
  let cursor;
  do {
    const page = await client.get('/statements', { ...params, cursor });
    statements.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return statements;
}

/** @returns {Promise<import('./schema').DebtSummary>} */
export const getDebtSummary = client => client.get('/reports/debts');
