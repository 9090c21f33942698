import { i18n } from '../../i18n';
import { AGEING_PERIODS, describeCustomer, sumEntriesByKind } from '../../utils/customerEntries';
import { isPositiveAmount } from '../../utils/money';
import { html } from './html';
import { isRollPaper } from './paper';
import {
  renderSignatureLine,
  renderStoreFooter,
  renderStoreHeader,
  renderSummaryRow,
} from './parts';
import { renderRollLedger, renderSheetLedger } from './statementLedger';

const STYLES = `
  .statement + .statement { break-before: page; }
  .addressee { align-items: flex-end; }
  .customer-name { font-size: 1.25em; font-weight: 700; }
  .closing-balance { font-size: 2.4em; font-weight: 700; line-height: 1.15; letter-spacing: -0.02em; }
  .figures { display: flex; flex-wrap: wrap; overflow: hidden; border: 1px solid #ccc; border-radius: 6px; }
  .figures > div { flex: 1 0 20%; margin: -1px 0 0 -1px; padding: 0.7em 1em; border: solid #ccc; border-width: 1px 0 0 1px; }
  .figures .muted, .addressee .muted { font-size: 0.9em; }
  .totals { margin: 1.4em 0; }
  .totals .strong { font-size: 1.15em; white-space: nowrap; }
  .ledger .date { white-space: nowrap; }
  .ledger .entry { font-weight: 600; }
  .ending { break-inside: avoid; padding-top: 0.7em; }
  .signatures { gap: 3em; }
  .print-date { margin-top: 1.6em; font-size: 0.85em; }
`;

// A print engine without page margin boxes leaves the page numbers out.
const PAGE_NUMBER_STYLES = `
  @page { @bottom-right { content: counter(page) " / " counter(pages); color: #555; font: 11px sans-serif; } }
`;

function listTotals(statement, { formatMoney }) {
  return [
    [i18n.t('customers:statement.openingBalance'), formatMoney(statement.opening_balance)],
    ...sumEntriesByKind(statement.entries).map(({ label, amount }) => [
      label,
      formatMoney(amount, { signed: true }),
    ]),
    [i18n.t('customers:statement.closingBalance'), formatMoney(statement.closing_balance)],
  ];
}

function renderSheetBody(statement, format) {
  const renderTotal = ([label, value]) =>
    html`<div>
      <p class="muted">${label}</p>
      <p class="strong">${value}</p>
    </div>`;

  return html`<div class="row addressee">
      <div>
        <p class="muted">${i18n.t('common:customer')}</p>
        <p class="customer-name">${statement.customer.name}</p>
        <p class="muted">${describeCustomer(statement.customer)}</p>
      </div>
      <div class="number">
        <p class="muted">${i18n.t('customers:statement.closingBalance')}</p>
        <p class="closing-balance">${format.formatMoney(statement.closing_balance)}</p>
      </div>
    </div>
    <div class="figures totals">${listTotals(statement, format).map(renderTotal)}</div>
    ${renderSheetLedger(statement, format)}`;
}

function renderRollBody(statement, format) {
  const totals = listTotals(statement, format);
  const closingTotal = totals.pop();

  return html`<hr class="rule" />
    <p class="customer-name">${statement.customer.name}</p>
    <p>${describeCustomer(statement.customer)}</p>
    ${renderRollLedger(statement, format)}
    <div class="section">
      ${totals.map(([label, value]) => renderSummaryRow(label, value))}
      <div class="boxed">${renderSummaryRow(...closingTotal)}</div>
    </div>`;
}

function renderAgeing({ ageing, closing_balance: closingBalance }, { format, paperSize }) {
  if (!ageing || !isPositiveAmount(closingBalance)) {
    return null;
  }
  const rows = AGEING_PERIODS.map(period =>
    renderSummaryRow(i18n.t(`customers:ageing.${period}`), format.formatMoney(ageing[period])),
  );
  return html`<div class="section">
    <h3>${i18n.t('customers:statement.ageing')}</h3>
    <div class="${!isRollPaper(paperSize) && 'figures'}">${rows}</div>
  </div>`;
}

function renderStatement(statement, context) {
  const { business, store, format, paperSize } = context;
  const isRoll = isRollPaper(paperSize);
  const title = i18n.t('customers:statement.printTitle');
  const subtitle = [
    `${format.formatDate(statement.start_date)} – ${format.formatDate(statement.end_date)}`,
    i18n.t('customers:statement.currency', { currency: format.currency }),
  ];
  const printDate = format.formatDate(format.getToday());

  return html`<article class="statement">
    ${renderStoreHeader({ business, store, title, subtitle })}
    ${isRoll ? renderRollBody(statement, format) : renderSheetBody(statement, format)}
    <div class="ending">
      ${renderAgeing(statement, context)}
      <div class="row signatures">
        ${renderSignatureLine(i18n.t('customers:statement.confirmedBy'))}
        ${!isRoll && renderSignatureLine(i18n.t('common:date'))}
      </div>
      ${renderStoreFooter(store)}
      <p class="print-date muted">
        ${i18n.t('customers:statement.printedOn', { date: printDate })}
      </p>
    </div>
  </article>`;
}

/**
 * Returns one printout in which each statement starts a page. `context` is
 * `{business, store, format, paperSize}`.
 */
export function buildStatementPrintout(statements, context) {
  const { paperSize } = context;
  const [{ customer, end_date: endDate }] = statements;
  const isSingle = statements.length === 1;
  const title = isSingle
    ? [i18n.t('customers:statement.printTitle'), customer.name, endDate]
    : [i18n.t('customers:collection.printoutTitle'), endDate];

  return {
    title: title.join(' '),
    body: statements.map(statement => renderStatement(statement, context)),
    styles: isSingle && !isRollPaper(paperSize) ? STYLES + PAGE_NUMBER_STYLES : STYLES,
    paperSize,
  };
}
