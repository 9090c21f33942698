import { omit } from 'lodash';

import { getErrorMessage } from '../../utils/errors';

/** Returns "old → new", or null when nothing changed or both values are withheld. */
const formatChange = (oldText, newText) =>
  oldText === newText ? null : `${oldText || '–'} → ${newText || '–'}`;

const describeReversal = (details, { formatPieces, formatRefund }) => [
  details.customer_name,
  formatPieces(details.unit_count),
  formatRefund(details.refund_amount),
  details.reason,
];

const describePayment = (details, { t }) => [
  details.customer_name,
  details.method && t(`common:method.${details.method}`),
  details.reason,
];

const describeLateSync = (details, { formatEnteredAt }) => [
  details.customer_name,
  formatEnteredAt(details.sold_at ?? details.paid_at),
];

const describeBalanceChange = (details, { formatMoney, formatDate }) => [
  formatChange(formatMoney(details.old_amount), formatMoney(details.new_amount)),
  formatChange(formatDate(details.old_date), formatDate(details.new_date)),
];

const describeInvite = (details, { t }) => [
  details.login_identifier,
  t(`common:role.${details.role}`),
];

function describePriceCut({ products }, { formatList, formatMoney }) {
  const cuts = products.map(
    product =>
      `${product.product_code} ${formatChange(
        formatMoney(product.tier_price),
        formatMoney(product.unit_price),
      )}`,
  );
  return [formatList(cuts)];
}

function formatExpense(expense, { t, formatMoney, formatDate }) {
  return {
    category: expense.category,
    amount: formatMoney(expense.amount),
    date: formatDate(expense.date),
    method: t(`common:method.${expense.method}`),
    note: expense.note,
  };
}

function describeExpenseEdit(details, formatters) {
  const oldTexts = formatExpense(details.old, formatters);
  const newTexts = formatExpense(details.new, formatters);
  return [
    formatChange(oldTexts.category, newTexts.category) ?? newTexts.category,
    Object.keys(omit(newTexts, 'category')).map(key => formatChange(oldTexts[key], newTexts[key])),
  ];
}

function describeAccessChange(details, { t }) {
  const listNames = (key, stores, permissions) => {
    const names = [...stores, ...permissions.map(name => t(`staff:permission.${name}`))];
    return names.length > 0 && t(key, { names: names.join(', ') });
  };
  return [
    formatChange(t(`common:role.${details.old_role}`), t(`common:role.${details.role}`)),
    listNames('detail.added', details.added_stores, details.added_permissions),
    listNames('detail.removed', details.removed_stores, details.removed_permissions),
  ];
}

/** By action: its icon and tone, the parts of its summary, and whether its document is gone. */
export const ACTIONS = {
  price_cut: { icon: 'tag-arrow-down-outline', tone: 'warning', describe: describePriceCut },
  sale_backdated: { icon: 'clock-outline', describe: describeLateSync },
  order_returned: { icon: 'keyboard-return', tone: 'warning', describe: describeReversal },
  order_voided: { icon: 'cancel', tone: 'error', describe: describeReversal },
  payment_backdated: { icon: 'clock-outline', describe: describeLateSync },
  payment_voided: { icon: 'cash-remove', tone: 'error', describe: describePayment },
  debt_written_off: { icon: 'eraser', tone: 'warning', describe: describePayment },
  opening_balance_changed: { icon: 'account-cash-outline', describe: describeBalanceChange },
  expense_updated: { icon: 'wallet-outline', describe: describeExpenseEdit },
  expense_deleted: {
    icon: 'trash-can-outline',
    tone: 'error',
    hasNoDocument: true,
    describe: (details, formatters) => Object.values(formatExpense(details.old, formatters)),
  },
  stock_adjusted: {
    icon: 'plus-minus-variant',
    describe: (details, { t, formatList, formatPieces }) => [
      t(`reason.${details.reason}`),
      (details.delta < 0 ? '−' : '+') + formatPieces(Math.abs(details.delta)),
      formatList(details.product_codes, details.product_count),
    ],
  },
  product_cost_changed: {
    icon: 'tag-edit-outline',
    describe: (details, { formatMoney }) => [
      details.product_code,
      formatChange(formatMoney(details.old_cost), formatMoney(details.new_cost)),
      details.purchase_number,
    ],
  },
  product_deleted: {
    icon: 'trash-can-outline',
    tone: 'error',
    hasNoDocument: true,
    describe: details => [details.product_code],
  },
  supplier_opening_balance_changed: { icon: 'warehouse', describe: describeBalanceChange },
  supplier_return_recorded: {
    icon: 'truck-minus-outline',
    describe: (details, { formatPieces }) => [formatPieces(details.unit_count), details.note],
  },
  transfer_shortage_recorded: {
    icon: 'swap-horizontal',
    tone: 'warning',
    describe: (details, { formatPieces }) => [formatPieces(details.unit_count)],
  },
  stocktake_posted: {
    icon: 'clipboard-check-outline',
    describe: (details, { t, formatPieces }) => [
      details.missing_qty > 0 && t('detail.missing', { pieces: formatPieces(details.missing_qty) }),
      details.extra_qty > 0 && t('detail.extra', { pieces: formatPieces(details.extra_qty) }),
    ],
  },
  products_imported: {
    icon: 'tray-arrow-down',
    hasNoDocument: true,
    describe: (details, { t, formatPieces }) => [
      t('common:styleCount', { count: details.product_count }),
      formatPieces(details.unit_count),
    ],
  },
  customers_imported: {
    icon: 'tray-arrow-down',
    hasNoDocument: true,
    describe: (details, { t }) => [t('detail.customerCount', { count: details.customer_count })],
  },
  request_rejected: {
    icon: 'cloud-alert-outline',
    tone: 'error',
    hasNoDocument: true,
    describe: (details, { t }) => [
      t(`rejected.kind.${details.kind}`, { defaultValue: '' }),
      details.customer_name,
      getErrorMessage({ code: details.error_code }),
    ],
  },
  store_created: { icon: 'storefront-plus-outline', tone: 'primary' },
  store_updated: {
    icon: 'storefront-edit-outline',
    tone: 'primary',
    describe: (details, { t }) => [
      !details.active && t('detail.storeInactive'),
      details.allow_negative_stock && t('detail.negativeStock'),
    ],
  },
  member_invited: { icon: 'account-plus-outline', tone: 'primary', describe: describeInvite },
  invite_revoked: { icon: 'account-remove-outline', describe: describeInvite },
  member_joined: { icon: 'account-check-outline', tone: 'success' },
  member_access_changed: {
    icon: 'shield-account-outline',
    tone: 'primary',
    describe: describeAccessChange,
  },
  member_deactivated: { icon: 'account-off-outline', tone: 'error' },
  member_reactivated: { icon: 'account-check-outline', tone: 'success' },
  account_deleted: { icon: 'account-off-outline', tone: 'error' },
  reset_code_issued: { icon: 'lock-reset', tone: 'primary' },
};
