import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  changeTransferStatus,
  countIncomingTransfers,
  createTransfer,
  getTransfer,
  listTransfers,
  receiveTransfer,
  updateTransfer,
} from '../services/api/transfers';

/** `filter` has any of `store`, `status` and `direction`. */
export const useTransfers = filter =>
  usePagedQuery(['transfers', filter], (client, cursor) =>
    listTransfers(client, { ...filter, cursor }),
  );

export const useIncomingTransferCount = (storeId, options) =>
  useApiQuery(
    ['incomingTransferCount', storeId],
    client => countIncomingTransfers(client, storeId),
    options,
  );

export const useTransfer = transferId =>
  useApiQuery(['transfer', transferId], client => getTransfer(client, transferId), {
    enabled: Boolean(transferId),
  });

/** Updates the draft `transferId`, or creates a transfer when it is undefined. */
export function useSaveTransfer(transferId) {
  const creation = useIdempotentMutation(createTransfer);
  const update = useApiMutation((client, request) => updateTransfer(client, transferId, request));
  return transferId ? update : creation;
}

export const useChangeTransferStatus = (transferId, action) =>
  useApiMutation(client => changeTransferStatus(client, transferId, action));

/** The server needs no key here. The hook still keeps an unanswered request from being edited. */
export const useReceiveTransfer = transferId =>
  useIdempotentMutation((client, { lines }) => receiveTransfer(client, transferId, { lines }));
