import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { createWriteOff, getPayment, listPayments, voidPayment } from '../services/api/payments';

export const usePayments = (customerId, options) =>
  usePagedQuery(
    ['payments', customerId],
    (client, cursor) => listPayments(client, customerId, cursor),
    options,
  );

export const usePayment = (id, options) =>
  useApiQuery(['payment', id], client => getPayment(client, id), options);

export const useVoidPayment = id =>
  useApiMutation((client, request) => voidPayment(client, id, request));

export const useCreateWriteOff = customerId =>
  useIdempotentMutation((client, request) => createWriteOff(client, customerId, request));
