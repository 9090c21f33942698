import { i18n } from '../../i18n';

export const CASH_ENTRY_ICONS = {
  sale_payment: { icon: 'receipt-text-outline', iconTone: 'success' },
  debt_payment: { icon: 'cash-check', iconTone: 'success' },
  refund: { icon: 'cash-refund', iconTone: 'warning' },
  expense: { icon: 'wallet-outline', iconTone: 'neutral' },
  supplier_payment: { icon: 'truck-outline', iconTone: 'neutral' },
  cash_in: { icon: 'tray-arrow-down', iconTone: 'primary' },
  cash_out: { icon: 'tray-arrow-up', iconTone: 'primary' },
  cash_variance: { icon: 'scale-unbalanced', iconTone: 'warning' },
};

export function getCashEntryTitle({ kind, ref_type: documentType, order_number: orderNumber }) {
  const titleKey = kind === 'refund' && documentType === 'payment' ? 'payment_voided' : kind;
  return [i18n.t(`cash:kind.${titleKey}`), orderNumber].filter(Boolean).join(' ');
}

/** Returns whom or what the money was for, if the entry says. */
export const getCashEntrySubject = entry =>
  entry.counterparty_name ?? entry.expense_category ?? entry.note;
