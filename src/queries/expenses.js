import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  createExpense,
  deleteExpense,
  getExpense,
  listExpenseCategories,
  listExpenses,
  updateExpense,
} from '../services/api/expenses';

export const useExpenses = filter =>
  usePagedQuery(['expenses', filter], (client, cursor) =>
    listExpenses(client, { ...filter, cursor }),
  );

export function useExpenseCategories(storeId) {
  const { data } = useApiQuery(['expenseCategories', storeId], client =>
    listExpenseCategories(client, storeId),
  );
  return data?.items ?? [];
}

/** Nothing is kept once the form closes, so it never opens on outdated values. */
export const useExpense = id =>
  useApiQuery(['expense', id], client => getExpense(client, id), { gcTime: 0 });

export const useCreateExpense = () => useIdempotentMutation(createExpense);

export const useUpdateExpense = id =>
  useApiMutation((client, request) => updateExpense(client, id, request));

export const useDeleteExpense = id => useApiMutation(client => deleteExpense(client, id));
