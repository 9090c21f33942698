import { chunk, sumBy } from 'lodash';

import { i18n } from '../../i18n';
import { html } from './html';
import { getPaper } from './paper';

const EMPTY_CELL = '–';

/** `subtitle` is a string or a list of lines. */
export function renderStoreHeader({ business, store, title, subtitle = [] }) {
  return html`<header class="store-header">
    <div>
      <h1>${business.name}</h1>
      ${store.name !== business.name && html`<p class="muted">${store.name}</p>`}
      <p class="muted multiline">${store.receipt_header}</p>
    </div>
    ${title &&
    html`<div class="heading">
      <h2>${title}</h2>
      ${[subtitle].flat().map(line => html`<p class="muted">${line}</p>`)}
    </div>`}
  </header>`;
}

export function renderStoreFooter({ receipt_footer: text }) {
  return text && html`<footer class="store-footer multiline">${text}</footer>`;
}

/** A row's total counts the sizes in its own block. */
function renderSizeBlock(rows, sizes) {
  const hasColors = rows.some(row => row.color);
  const hasSizes = sizes.some(Boolean);

  function renderRow(row) {
    const cells = row.cells.filter(cell => sizes.includes(cell.size));
    return html`<tr>
      ${hasColors && html`<td class="label">${row.color}</td>`}
      ${hasSizes && cells.map(cell => html`<td>${cell.qty || EMPTY_CELL}</td>`)}
      <td class="strong">${sumBy(cells, 'qty')}</td>
    </tr>`;
  }

  return html`<table class="size-table">
    <thead>
      <tr>
        ${hasColors && html`<th class="label">${i18n.t('common:color')}</th>`}
        ${hasSizes && sizes.map(size => html`<th>${size}</th>`)}
        <th>${i18n.t('common:pieces')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

/**
 * Renders one item of `groupLinesByProduct`, or nothing if it has neither colours nor sizes. Sizes
 * that do not fit across `paperSize` continue in another table.
 */
export function renderSizeTable({ sizes, rows }, { paperSize = 'a4' } = {}) {
  if (!rows.some(row => row.color) && !sizes.some(Boolean)) {
    return null;
  }
  const blockCount = Math.ceil(sizes.length / getPaper(paperSize).maxSizeCount);
  const sizeBlocks = chunk(sizes, Math.ceil(sizes.length / blockCount));
  return html`${sizeBlocks.map(blockSizes => renderSizeBlock(rows, blockSizes))}`;
}

export function renderSummaryRow(label, value, { isStrong = false } = {}) {
  return html`<div class="row ${isStrong && 'strong'}">
    <span>${label}</span><span class="number">${value}</span>
  </div>`;
}

export const renderSignatureLine = label => html`<div class="signature muted">${label}</div>`;
