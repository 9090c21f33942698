import { i18n } from '../../i18n';
import { getAllocationTitle } from '../../utils/customerEntries';
import { html } from './html';
import {
  renderSignatureLine,
  renderStoreFooter,
  renderStoreHeader,
  renderSummaryRow,
} from './parts';

const STYLES = `
  .names .number { min-width: 0; white-space: normal; }
  .names .row > :first-child { flex-shrink: 0; }
`;

function renderAllocations({ allocations }, { formatMoney }) {
  const renderAllocation = allocation =>
    renderSummaryRow(getAllocationTitle(allocation), formatMoney(allocation.amount));

  return (
    allocations.length > 0 &&
    html`<hr class="rule" />
      <h3>${i18n.t('customers:payment.settles')}</h3>
      ${allocations.map(renderAllocation)}`
  );
}

function renderBalances(payment, { formatMoney, formatDateTime }) {
  if (!payment.new_balance || payment.voided) {
    return null;
  }
  const syncedAt = payment.balance_synced_at;
  const previousBalance = formatMoney(payment.previous_balance);
  const newBalance = formatMoney(payment.new_balance);

  return html`<hr class="rule" />
    ${renderSummaryRow(i18n.t('customers:payment.previousBalance'), previousBalance)}
    <div class="boxed">${renderSummaryRow(i18n.t('customers:payment.newBalance'), newBalance)}</div>
    ${syncedAt &&
    html`<p class="section">
      ${i18n.t('customers:balanceSyncedAt', { time: formatDateTime(syncedAt) })}
    </p>`}`;
}

/** `payment.balance_synced_at` is set on a queued payment, whose balances come from the cache. */
export function buildPaymentPrintout(payment, { business, store, format }) {
  const title = i18n.t('customers:payment.receiptTitle');
  const customerName = payment.customer_name ?? i18n.t('common:walkIn');
  const methodName = i18n.t(`common:method.${payment.method}`);

  const body = html`${renderStoreHeader({ business, store, title })}
    ${payment.voided && html`<p class="boxed">${i18n.t('customers:entry.payment_voided')}</p>`}
    <hr class="rule" />
    <div class="names">
      ${renderSummaryRow(i18n.t('common:customer'), customerName)}
      ${renderSummaryRow(i18n.t('common:date'), format.formatDateTime(payment.paid_at))}
      ${renderSummaryRow(i18n.t('customers:payment.method'), methodName)}
      ${renderSummaryRow(i18n.t('customers:payment.receivedBy'), payment.created_by_name)}
    </div>
    <hr class="rule" />
    <div class="total">
      ${renderSummaryRow(i18n.t('customers:payment.received'), format.formatMoney(payment.amount))}
    </div>
    ${renderAllocations(payment, format)} ${renderBalances(payment, format)}
    ${payment.note &&
    html`<p class="section multiline">${i18n.t('common:note')}: ${payment.note}</p>`}
    ${renderSignatureLine(i18n.t('customers:payment.signature'))} ${renderStoreFooter(store)}`;

  const date = format.toStoreDate(payment.paid_at);
  return { title: [title, customerName, date].join(' '), body, styles: STYLES };
}
