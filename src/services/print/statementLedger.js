import { partition } from 'lodash';

import { i18n } from '../../i18n';
import { getEntryDetails, getEntryTitle } from '../../utils/customerEntries';
import { isNegativeAmount, negateAmount, sumAmounts } from '../../utils/money';
import { html } from './html';

const renderHeading = key => html`<th>${i18n.t(key)}</th>`;

const renderNumberHeading = key => html`<th class="number">${i18n.t(key)}</th>`;

/** The table of a statement's entries for A5 and wider paper. */
export function renderSheetLedger(statement, { formatAmount, formatDate }) {
  const renderAmount = amount => html`<td class="number">${amount && formatAmount(amount)}</td>`;
  const [creditAmounts, chargeAmounts] = partition(
    statement.entries.map(entry => entry.amount),
    isNegativeAmount,
  );
  const closingDate = formatDate(statement.end_date);

  const renderEntry = entry => {
    const isCredit = isNegativeAmount(entry.amount);
    return html`<tr>
      <td class="date">${formatDate(entry.date)}</td>
      <td class="entry">${getEntryTitle(entry)}</td>
      <td class="muted">${getEntryDetails(entry).join(' · ')}</td>
      ${renderAmount(!isCredit && entry.amount)}
      ${renderAmount(isCredit && negateAmount(entry.amount))} ${renderAmount(entry.running_balance)}
    </tr>`;
  };

  return html`<table class="ledger">
    <thead>
      <tr>
        ${renderHeading('common:date')} ${renderHeading('customers:statement.entry')}
        ${renderHeading('customers:statement.details')}
        ${renderNumberHeading('customers:statement.charged')}
        ${renderNumberHeading('customers:statement.credited')}
        ${renderNumberHeading('customers:statement.balance')}
      </tr>
    </thead>
    <tbody>
      <tr>
        <td class="date">${formatDate(statement.start_date)}</td>
        <td colspan="4">${i18n.t('customers:statement.openingBalance')}</td>
        ${renderAmount(statement.opening_balance)}
      </tr>
      ${statement.entries.map(renderEntry)}
      <tr class="strong">
        <td colspan="3">
          ${i18n.t('customers:statement.closingBalanceOn', { date: closingDate })}
        </td>
        ${renderAmount(sumAmounts(chargeAmounts))}
        ${renderAmount(negateAmount(sumAmounts(creditAmounts)))}
        ${renderAmount(statement.closing_balance)}
      </tr>
    </tbody>
  </table>`;
}

/** A roll has room for two columns, so each entry takes two lines. */
export function renderRollLedger(statement, { formatAmount, formatMoney, formatDate }) {
  const renderEntry = entry => html`<tr>
    <td>
      <p class="entry">${getEntryTitle(entry)}</p>
      <p>${[formatDate(entry.date, 'short'), ...getEntryDetails(entry)].join(' · ')}</p>
    </td>
    <td class="number">
      <p class="entry">${formatMoney(entry.amount, { signed: true })}</p>
      <p>${formatAmount(entry.running_balance)}</p>
    </td>
  </tr>`;

  return html`<table class="ledger">
    <thead>
      <tr>
        ${renderHeading('customers:statement.entry')}
        ${renderNumberHeading('customers:statement.balance')}
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${i18n.t('customers:statement.openingBalance')}</td>
        <td class="number">${formatAmount(statement.opening_balance)}</td>
      </tr>
      ${statement.entries.map(renderEntry)}
    </tbody>
  </table>`;
}
