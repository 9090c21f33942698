import { keepPreviousData } from '@tanstack/react-query';

import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  addOrderPayment,
  createExchange,
  createReturn,
  getOrder,
  listOrders,
  previewOrderVoid,
  previewReturn,
  voidOrder,
} from '../services/api/orders';

export const useOrders = (params, options) =>
  usePagedQuery(
    ['orders', params],
    (client, cursor) => listOrders(client, { ...params, cursor }),
    options,
  );

export const useOrder = orderId =>
  useApiQuery(['order', orderId], client => getOrder(client, orderId), {
    enabled: Boolean(orderId),
  });

export const useAddOrderPayment = orderId =>
  useIdempotentMutation((client, request) => addOrderPayment(client, orderId, request));

// A preview says what to hand over, so it is never taken from the cache.
const PREVIEW_OPTIONS = { staleTime: 0, gcTime: 0 };

export const useReturnPreview = (orderId, request, { enabled }) =>
  useApiQuery(
    ['returnPreview', orderId, request],
    client => previewReturn(client, orderId, request),
    { ...PREVIEW_OPTIONS, enabled, placeholderData: keepPreviousData },
  );

/** Sends an exchange when the request has `return_lines`, and otherwise a return. */
export const useCreateReturn = orderId =>
  useIdempotentMutation((client, request) =>
    (request.return_lines ? createExchange : createReturn)(client, orderId, request),
  );

export const useVoidPreview = (orderId, { enabled }) =>
  useApiQuery(['voidPreview', orderId], client => previewOrderVoid(client, orderId), {
    ...PREVIEW_OPTIONS,
    enabled,
  });

export const useVoidOrder = orderId =>
  useApiMutation((client, request) => voidOrder(client, orderId, request));
