import { uniq } from 'lodash';

import { i18n } from '../../i18n';
import { multiplyAmount, sumAmounts } from '../../utils/money';
import { groupLinesByProduct } from '../../utils/sizeTables';
import { html } from './html';
import { renderSizeTable, renderStoreHeader, renderSummaryRow } from './parts';

/** Builds the order as its supplier reads it. It has amounts only if `purchase` has them. */
export function buildPurchasePrintout({
  purchase,
  business,
  store,
  getProduct,
  format,
  paperSize,
}) {
  const t = i18n.getFixedT(null, 'purchases');
  const getQty = line => (purchase.status === 'received' ? line.qty_received : line.qty_ordered);
  const lines = purchase.lines.filter(line => getQty(line) > 0);
  const formatUnits = count => t('common:pieceCount', { count });
  const formatCost = costLines =>
    format.formatMoney(
      sumAmounts(costLines.map(line => multiplyAmount(line.unit_cost, getQty(line)))),
    );

  const renderGroup = group => {
    const [{ product_code: code, product_name: name }] = group.lines;
    const unitCosts =
      purchase.total && uniq(group.lines.map(line => format.formatMoney(line.unit_cost)));
    return html`<section class="section">
      <h3>${code} · ${name}</h3>
      ${renderSizeTable(group, { paperSize })}
      ${purchase.total
        ? renderSummaryRow(`${group.qty} × ${unitCosts.join(' / ')}`, formatCost(group.lines))
        : renderSummaryRow('', formatUnits(group.qty))}
    </section>`;
  };

  const groups = groupLinesByProduct(lines, { getProduct, getQty });
  const unitTotal = formatUnits(
    purchase.status === 'received' ? purchase.qty_received : purchase.qty_ordered,
  );
  const subtitle = [purchase.number, format.formatDate(purchase.ordered_at ?? purchase.created_at)];

  return {
    paperSize,
    title: `${t('print.title')} ${purchase.number}`,
    body: html`
      ${renderStoreHeader({ business, store, title: t('print.title'), subtitle })}
      <p class="section muted">${t('supplier')}</p>
      <p class="strong">${purchase.supplier_name}</p>
      ${groups.map(renderGroup)}
      <hr class="rule" />
      <div class="total">
        ${purchase.total
          ? renderSummaryRow(
              `${t('common:total')} · ${unitTotal}`,
              format.formatMoney(purchase.total),
            )
          : renderSummaryRow(t('common:total'), unitTotal)}
      </div>
      ${purchase.note && html`<p class="section multiline">${purchase.note}</p>`}
    `,
  };
}
