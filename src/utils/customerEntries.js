import { groupBy } from 'lodash';

import { i18n } from '../i18n';
import { isNegativeAmount, isPositiveAmount, sumAmounts } from './money';
import { joinDetails } from './text';

// The wording of customer ledger entries, shared by the screens and the printed statement.

export const AGEING_PERIODS = ['up_to_30_days', 'from_31_to_60_days', 'over_60_days'];

const SUMMARY_KINDS = [
  'opening_balance',
  'order',
  'payment',
  'return',
  'void',
  'refund',
  'write_off',
];
const ALWAYS_SUMMARIZED_KINDS = ['order', 'payment'];

/** A reversing row has the kind of the row that it reverses, or `refund` for a payment. */
function getTitleKey({ kind, amount, ref_type: documentType }) {
  if (kind === 'opening_balance' && isNegativeAmount(amount)) {
    return 'opening_balance_corrected';
  }
  if (kind === 'write_off' && isPositiveAmount(amount)) {
    return 'write_off_voided';
  }
  return kind === 'refund' && documentType === 'payment' ? 'payment_voided' : kind;
}

export const getEntryTitle = entry =>
  i18n.t(`customers:entry.${getTitleKey(entry)}`, { number: entry.order_number });

/** Returns the entry's pieces, method and order, as far as its title does not name them. */
export function getEntryDetails({ kind, method, unit_count: unitCount, order_number: number }) {
  return [
    unitCount && i18n.t('common:pieceCount', { count: unitCount }),
    method && i18n.t(`common:method.${method}`),
    kind !== 'order' && number,
  ].filter(Boolean);
}

/** Returns `{kind, label, amount}` rows that lead from a statement's opening to closing balance. */
export function sumEntriesByKind(entries) {
  const entriesByKind = groupBy(entries, 'kind');
  return SUMMARY_KINDS.filter(
    kind => entriesByKind[kind] || ALWAYS_SUMMARIZED_KINDS.includes(kind),
  ).map(kind => ({
    kind,
    label: i18n.t(`customers:entryTotal.${kind}`),
    amount: sumAmounts((entriesByKind[kind] ?? []).map(entry => entry.amount)),
  }));
}

export const describeCustomer = ({ tier, phone }) =>
  joinDetails(i18n.t(`common:tier.${tier}`), phone);

export const getAllocationTitle = ({ order_number: number }) =>
  number ? i18n.t('customers:entry.order', { number }) : i18n.t('customers:entry.opening_balance');
