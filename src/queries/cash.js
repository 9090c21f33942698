import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  createCashEntry,
  createDayClose,
  getCashDrawer,
  getCashSummary,
  listCashEntries,
  listDayCloses,
} from '../services/api/cash';

export const useCashEntries = filter =>
  usePagedQuery(['cashEntries', filter], (client, cursor) =>
    listCashEntries(client, filter, cursor),
  );

export const useCashSummary = filter =>
  useApiQuery(['cashSummary', filter], client => getCashSummary(client, filter));

export const useCreateCashEntry = () => useIdempotentMutation(createCashEntry);

export const useCashDrawer = storeId =>
  useApiQuery(['cashDrawer', storeId], client => getCashDrawer(client, storeId));

export const useDayCloses = storeId =>
  usePagedQuery(['dayCloses', storeId], (client, cursor) => listDayCloses(client, storeId, cursor));

export const useCreateDayClose = () => useIdempotentMutation(createDayClose);
