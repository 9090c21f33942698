import { PAYMENT_METHODS } from '../../constants/domain';
import { i18n } from '../../i18n';
import { negateAmount } from '../../utils/money';
import { getNetCashParts } from '../../utils/netCash';
import { html } from './html';
import { renderStoreHeader, renderSummaryRow } from './parts';

const t = i18n.getFixedT(null, 'reports');

const renderSection = rows => html`<div class="section rule">${rows}</div>`;

/** Returns the `{title, body}` of a day's or a range's report. */
export function buildSalesReportPrintout({ report, bestSellers, range, business, store, format }) {
  const { formatMoney, formatNumber } = format;
  const isOneDay = range.startDate === range.endDate;
  const title = isOneDay ? t('print.dailyTitle') : t('print.rangeTitle');
  const subtitle = format.formatDateRange(range.startDate, range.endDate);
  const renderAmount = (label, amount) => renderSummaryRow(label, formatMoney(amount));
  const renderHeading = (label, amount) =>
    renderSummaryRow(label, amount ? formatMoney(amount) : '', { isStrong: true });

  const sections = [
    [
      renderHeading(t('hero.netSales'), report.net_sales),
      renderAmount(t('hero.sales'), report.sales_amount),
      renderAmount(t('hero.returns'), negateAmount(report.returns_amount)),
      renderSummaryRow(t('hero.orders'), formatNumber(report.order_count)),
      renderSummaryRow(t('hero.unitsSold'), formatNumber(report.units_sold)),
      report.gross_profit ? renderAmount(t('hero.grossProfit'), report.gross_profit) : null,
    ],
    [
      renderHeading(t('payments.title'), report.payments_amount),
      PAYMENT_METHODS.map(method =>
        renderAmount(t(`common:method.${method}`), report.payments_by_method[method]),
      ),
    ],
    [
      renderHeading(t('netCash.title'), report.net_cash),
      getNetCashParts(report).map(({ key, amount }) => renderAmount(t(`netCash.${key}`), amount)),
      renderAmount(t('netCash.cashOnly'), report.net_cash_by_method.cash),
    ],
  ];
  if (bestSellers.length > 0) {
    sections.push([
      renderHeading(t('bestSellers.title')),
      bestSellers.map(item =>
        renderAmount(`${item.name} × ${formatNumber(item.units_sold)}`, item.revenue),
      ),
    ]);
  }

  return {
    title: `${title} ${subtitle}`,
    body: html`${renderStoreHeader({ business, store, title, subtitle })}
    ${sections.map(renderSection)}`,
  };
}
