import { groupBy } from 'lodash';

import { i18n } from '../../i18n';
import {
  compareAmounts,
  isPositiveAmount,
  negateAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '../../utils/money';
import { getOrderLabel, groupOrderLines } from '../../utils/orderLines';
import { html } from './html';
import { isRollPaper } from './paper';
import {
  renderSignatureLine,
  renderSizeTable,
  renderStoreFooter,
  renderStoreHeader,
  renderSummaryRow,
} from './parts';

const ROLL_STYLES = `
  .details .number { white-space: normal; }
  .size-table { width: calc(100% - 1px); }
  .heading-row { font-size: 1.15em; }
`;

const SHEET_STYLES = `
  .details { display: flex; gap: 3em; }
  .details .row { flex-direction: column; gap: 0; }
  .details .row > :first-child { color: #555; font-size: 0.9em; }
  .details .number { font-weight: 600; text-align: left; white-space: normal; }
  .size-table { table-layout: fixed; }
  .size-table th, .size-table td { padding: 0.35em 0.5em; border-color: #999; }
  .closing { display: flex; flex-direction: row-reverse; gap: 2.5em; break-inside: avoid; }
  .summary { flex: 0 0 55%; line-height: 1.7; }
  .remarks { flex: 1; min-width: 0; align-self: flex-end; }
`;

const t = (key, options) => i18n.t(key, { ns: 'orders', ...options });

function renderProduct(group, { format, paperSize }) {
  const title = `${group.code} ${group.name}`;
  return html`<section class="section">
    <h3>${group.isReturn ? t('receipt.returnedProduct', { title }) : title}</h3>
    ${renderSizeTable(group, { paperSize })}
    <div class="row">
      <span>${format.formatNumber(group.qty)} × ${format.formatMoney(group.unitPrice)}</span>
      <span class="number strong">${format.formatMoney(group.amount)}</span>
    </div>
  </section>`;
}

function describePayment(payment) {
  if (payment.kind === 'write_off') {
    return t('payment.writeOff');
  }
  return payment.is_credit
    ? t('payment.credit')
    : t('receipt.paidBy', { method: t(`common:method.${payment.method}`) });
}

/** Lists what was paid, then what returns or a void took off again, which adds up to `paid`. */
function renderPayments(order, { formatMoney }) {
  const payments = order.payments.filter(payment => !payment.voided);
  const returnRefunds = order.returns.map(({ refund_method: method, refund_amount: amount }) => ({
    method,
    amount,
  }));
  const refunds = [...returnRefunds, ...(order.void?.refunds ?? [])];
  const sumItems = items => sumAmounts(items.map(item => item.amount));
  const movedAmount = subtractAmounts(
    subtractAmounts(sumItems(payments), sumItems(refunds)),
    order.paid,
  );
  const renderDeduction = (label, amount) =>
    isPositiveAmount(amount) && renderSummaryRow(label, formatMoney(negateAmount(amount)));

  return html`
    ${Object.entries(groupBy(payments, describePayment)).map(([label, items]) =>
      renderSummaryRow(label, formatMoney(sumItems(items))),
    )}
    ${Object.entries(groupBy(refunds, 'method')).map(([method, items]) =>
      renderDeduction(
        t('receipt.refundedBy', { method: t(`common:method.${method}`) }),
        sumItems(items),
      ),
    )}
    ${renderDeduction(t('receipt.credited'), movedAmount)}
  `;
}

/**
 * The balances around the sale are printed only while they still explain what the order owes.
 * Once the customer's balance has moved on, the current one is what the box shows.
 */
function renderBalances(order, { format, balanceSyncedAt, debtPaid = ZERO_AMOUNT }) {
  const { previous_balance: previousBalance } = order;
  const newBalance = subtractAmounts(order.new_balance, debtPaid);
  const isAsSold =
    compareAmounts(subtractAmounts(order.new_balance, previousBalance), order.amount_owed) === 0;
  const isCurrent = isAsSold && compareAmounts(newBalance, order.customer_balance) === 0;
  const renderRow = (key, amount) => renderSummaryRow(t(key), format.formatMoney(amount));

  return html`<hr class="rule" />
    ${isAsSold && renderRow('receipt.previousBalance', previousBalance)}
    ${isPositiveAmount(debtPaid) && renderRow('sell:payment.debtPaid', negateAmount(debtPaid))}
    ${isAsSold && !isCurrent && renderRow('receipt.newBalance', newBalance)}
    <div class="boxed">
      ${renderRow(
        isCurrent ? 'receipt.newBalance' : 'receipt.currentBalance',
        order.customer_balance,
      )}
    </div>
    ${balanceSyncedAt &&
    html`<p class="muted">
      ${t('receipt.balanceSyncedAt', { time: format.formatDateTime(balanceSyncedAt) })}
    </p>`}`;
}

function renderSummary(order, options) {
  const { formatMoney } = options.format;
  const pieces = t('common:pieceCount', { count: order.unit_count });
  return html`<section class="section summary">
    ${renderSummaryRow(`${t('common:subtotal')} · ${pieces}`, formatMoney(order.subtotal))}
    ${isPositiveAmount(order.discount) &&
    renderSummaryRow(t('common:discount'), formatMoney(negateAmount(order.discount)))}
    <div class="total">${renderSummaryRow(t('common:total'), formatMoney(order.total))}</div>
    ${renderPayments(order, options.format)}
    ${isPositiveAmount(order.amount_owed) &&
    renderSummaryRow(t('receipt.owed'), formatMoney(order.amount_owed), { isStrong: true })}
    ${order.new_balance && renderBalances(order, options)}
  </section>`;
}

function renderRemarks({ note, amount_owed: amountOwed }) {
  return html`<div class="remarks">
    ${note && html`<p class="section multiline">${t('receipt.note', { note })}</p>`}
    ${isPositiveAmount(amountOwed) && renderSignatureLine(t('receipt.receivedBy'))}
  </div>`;
}

function renderHeading(order, title, { business, store, paperSize }) {
  const tier = t(`common:tier.${order.tier}`);
  if (!isRollPaper(paperSize)) {
    return renderStoreHeader({ business, store, title, subtitle: tier });
  }
  return html`${renderStoreHeader({ business, store })}
    <hr class="rule" />
    <div class="heading-row">${renderSummaryRow(title, tier, { isStrong: true })}</div>`;
}

/**
 * Returns an order's receipt for `usePrinter`. `options` is `{business, store, format, paperSize,
 * getProduct, balanceSyncedAt, debtPaid}`. `balanceSyncedAt` is set when the balance is the device's
 * own copy, and `debtPaid` when money went towards old debt at checkout.
 */
export function buildReceipt(order, options) {
  const { store, format, paperSize, getProduct } = options;
  const title = t('detail.title', { number: getOrderLabel(order) });
  const body = html`
    ${renderHeading(order, title, options)}
    <div class="details">
      ${renderSummaryRow(t('common:customer'), order.customer_name ?? t('common:walkIn'))}
      ${renderSummaryRow(t('common:date'), format.formatDateTime(order.sold_at))}
      ${order.clerk_name && renderSummaryRow(t('filter.clerk'), order.clerk_name)}
    </div>
    ${order.void &&
    html`<div class="boxed">
      ${renderSummaryRow(t('status.voided'), format.formatDate(order.void.occurred_at))}
    </div>`}
    <hr class="rule" />
    ${groupOrderLines(order.lines, getProduct).map(group => renderProduct(group, options))}
    <hr class="rule" />
    <div class="closing">${renderSummary(order, options)} ${renderRemarks(order)}</div>
    ${renderStoreFooter({ receipt_footer: store.receipt_footer || t('receipt.thanks') })}
  `;
  return { title, body, paperSize, styles: isRollPaper(paperSize) ? ROLL_STYLES : SHEET_STYLES };
}
