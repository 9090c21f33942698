import { sortBy, sumBy } from 'lodash';

import { isPositiveAmount, negateAmount } from '../../../utils/money';

function getPaymentTitle(payment, t) {
  if (payment.kind === 'write_off') {
    return t('orders:payment.writeOff');
  }
  if (payment.is_credit) {
    return t('orders:payment.credit');
  }
  const method = t(`common:method.${payment.method}`);
  return t(payment.kind === 'debt' ? 'orders:payment.debt' : 'orders:payment.sale', { method });
}

function describePayment(payment, { t, formatMoney }) {
  const isReceived = !payment.voided && payment.kind !== 'write_off';
  return {
    occurredAt: payment.paid_at,
    memberName: payment.created_by_name,
    icon: isReceived ? 'cash-check' : 'cash-remove',
    tone: isReceived ? 'success' : 'neutral',
    title: getPaymentTitle(payment, t),
    notes: [payment.voided && t('orders:status.voided')],
    value: formatMoney(payment.amount),
    link: { type: 'payment', id: payment.id },
  };
}

const describeRefund = ({ method, amount }, { t, formatMoney }) =>
  isPositiveAmount(amount) &&
  t('orders:history.refunded', {
    amount: formatMoney(amount),
    method: t(`common:method.${method}`),
  });

function describeReturn(orderReturn, lines, formatters) {
  const { t, formatMoney } = formatters;
  const count = -sumBy(lines, line => (line.return_id === orderReturn.id ? line.qty : 0));
  const describeAmount = (key, amount) =>
    isPositiveAmount(amount) && t(key, { amount: formatMoney(amount) });
  const isExchange = Boolean(orderReturn.exchange_order_id);

  return {
    occurredAt: orderReturn.occurred_at,
    memberName: orderReturn.created_by_name,
    icon: isExchange ? 'swap-horizontal' : 'undo-variant',
    tone: 'warning',
    title: t(isExchange ? 'orders:history.exchanged' : 'orders:history.returned', {
      pieces: t('common:pieceCount', { count }),
    }),
    notes: [
      describeAmount('orders:history.otherDebt', orderReturn.other_debt_reduction),
      describeAmount('orders:history.exchangeCredit', orderReturn.exchange_credit),
      describeRefund(
        { method: orderReturn.refund_method, amount: orderReturn.refund_amount },
        formatters,
      ),
    ],
    value: formatMoney(negateAmount(orderReturn.amount)),
    link: { type: 'order', id: orderReturn.exchange_order_id },
  };
}

function describeVoid(orderVoid, formatters) {
  return {
    occurredAt: orderVoid.occurred_at,
    memberName: orderVoid.created_by_name,
    icon: 'cancel',
    tone: 'error',
    title: formatters.t('orders:history.voided'),
    notes: [
      orderVoid.reason,
      ...orderVoid.refunds.map(refund => describeRefund(refund, formatters)),
    ],
  };
}

/** Describes an order's payments, returns and void, oldest first. `formatters` is `{t, formatMoney}`. */
export function listOrderEvents(order, formatters) {
  const events = [
    ...order.payments.map(payment => describePayment(payment, formatters)),
    ...order.returns.map(orderReturn => describeReturn(orderReturn, order.lines, formatters)),
    ...(order.void ? [describeVoid(order.void, formatters)] : []),
  ];
  return sortBy(events, event => Date.parse(event.occurredAt));
}
