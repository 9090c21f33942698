import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { getCustomerAgeing, listCustomerEntries, updateCustomer } from '../services/api/customers';

export const useCustomerEntries = (id, options) =>
  usePagedQuery(
    ['customerEntries', id],
    (client, cursor) => listCustomerEntries(client, id, cursor),
    options,
  );

export const useCustomerAgeing = (id, options) =>
  useApiQuery(['customerAgeing', id], client => getCustomerAgeing(client, id), options);

export const useUpdateCustomer = id =>
  useApiMutation((client, request) => updateCustomer(client, id, request));
