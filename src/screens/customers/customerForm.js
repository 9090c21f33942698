import { pickBy } from 'lodash';

import { isPositiveAmount, ZERO_AMOUNT } from '../../utils/money';

export function toFormValues(customer, today) {
  const openingBalance = customer?.opening_balance ?? ZERO_AMOUNT;
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    tier: customer?.tier ?? 'wholesale',
    note: customer?.note ?? '',
    credit_limit: customer?.credit_limit ?? '',
    opening_balance: isPositiveAmount(openingBalance) ? openingBalance : '',
    opening_balance_date: customer?.opening_balance_date ?? today,
  };
}

export function toCreateRequest({ opening_balance_date: openingDate, ...values }) {
  const request = {
    ...values,
    name: values.name.trim(),
    phone: values.phone.trim(),
    opening_balance_date: values.opening_balance && openingDate,
  };
  return pickBy(request, value => value !== '');
}

/** Names only the changed fields, so that it overwrites no other member's edit. */
export function toUpdateRequest(values, initialValues) {
  const request = pickBy(values, (value, name) => value !== initialValues[name]);
  if (request.credit_limit === '') {
    delete request.credit_limit;
    request.remove_credit_limit = true;
  }
  if (request.opening_balance === '') {
    request.opening_balance = ZERO_AMOUNT;
  }
  return request;
}
