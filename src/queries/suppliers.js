import { keepPreviousData } from '@tanstack/react-query';

import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  createSupplier,
  createSupplierPayment,
  deleteSupplier,
  getSupplier,
  listSupplierEntries,
  listSuppliers,
  updateSupplier,
} from '../services/api/suppliers';

export const useSuppliers = search =>
  usePagedQuery(
    ['suppliers', search],
    (client, cursor) => listSuppliers(client, { search: search || undefined, cursor }),
    { placeholderData: keepPreviousData },
  );

export const useSupplier = supplierId =>
  useApiQuery(['supplier', supplierId], client => getSupplier(client, supplierId), {
    enabled: Boolean(supplierId),
  });

export const useSupplierEntries = supplierId =>
  usePagedQuery(['supplierEntries', supplierId], (client, cursor) =>
    listSupplierEntries(client, supplierId, { cursor }),
  );

/** Updates the supplier `supplierId`, or creates one when it is undefined. */
export function useSaveSupplier(supplierId) {
  const creation = useIdempotentMutation(createSupplier);
  const update = useApiMutation((client, request) => updateSupplier(client, supplierId, request));
  return supplierId ? update : creation;
}

export const useDeleteSupplier = supplierId =>
  useApiMutation(client => deleteSupplier(client, supplierId));

export const usePaySupplier = supplierId =>
  useIdempotentMutation((client, request) => createSupplierPayment(client, supplierId, request));
