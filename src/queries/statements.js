import { useApiQuery } from '../hooks/useApiQuery';
import { getDebtSummary, getStatement, listDebtorStatements } from '../services/api/statements';

export const useStatement = (customerId, range) =>
  useApiQuery(['statement', customerId, range], client => getStatement(client, customerId, range));

/** Loads only on `refetch`, because it is large and needed only to print. */
export const useDebtorStatements = range =>
  useApiQuery(['debtorStatements', range], client => listDebtorStatements(client, range), {
    enabled: false,
    gcTime: 0,
  });

export const useDebtSummary = () => useApiQuery(['debtSummary'], getDebtSummary);
