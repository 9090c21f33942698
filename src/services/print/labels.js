import { times } from 'lodash';

import { buildBarcodeShape } from '../../utils/barcode';
import { html } from './html';
import { isRollPaper } from './paper';

const LABEL_STYLES = `
  .price-label {
    display: flex; flex-direction: column; overflow: hidden; break-inside: avoid;
    font-size: 11px; line-height: 1.25;
  }
  .price-label .line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .price-label .price { font-size: 15px; }
  .price-label .row { gap: 0.5em; }
  .price-label svg { flex: 1; width: 100%; min-height: 0; margin-top: 1mm; }
  .price-label .digits { text-align: center; font-size: 9px; letter-spacing: 0.06em; }
`;

// Floats break across pages in every WebView, which a wrapping flex row does not.
const SHEET_STYLES = `
  .price-label { float: left; width: 59mm; height: 32mm; padding: 2.5mm 3mm; outline: 1px dashed #999; }
`;

const ROLL_STYLES = `
  .price-label { height: 34mm; padding: 3mm 0; border-bottom: 1px dashed #000; }
`;

// A sticker is slightly shorter than its page, so that rounding never adds a blank page.
const STICKER_STYLES = `
  @page { size: 50mm 30mm; margin: 0; }
  body { max-width: 50mm; }
  .price-label { height: 29.5mm; padding: 1.5mm 2mm; }
  .price-label + .price-label { break-before: page; }
`;

function renderLabel({ name, detail, price, barcode }) {
  const shape = barcode && buildBarcodeShape(barcode);
  return html`<div class="price-label">
    <div class="line strong">${name}</div>
    <div class="row">
      <span class="line">${detail}</span><span class="number strong price">${price}</span>
    </div>
    ${shape &&
    html`<svg viewBox="${shape.viewBox}" preserveAspectRatio="none" shape-rendering="crispEdges">
      <path d="${shape.path}" />
    </svg>`}
    <div class="line digits">${barcode}</div>
  </div>`;
}

function getLayoutStyles(paperSize, isSticker) {
  if (isSticker) {
    return STICKER_STYLES;
  }
  return isRollPaper(paperSize) ? ROLL_STYLES : SHEET_STYLES;
}

/**
 * Returns the printout of `labels`, each `{name, detail, price, barcode?, copyCount}`: on
 * `paperSize` with cutting lines, or one to a 50 × 30 mm page when `isSticker`.
 */
export function buildLabelPrintout({ title, labels, paperSize, isSticker }) {
  const copies = labels.flatMap(label => {
    const markup = renderLabel(label);
    return times(label.copyCount, () => markup);
  });
  const styles = LABEL_STYLES + getLayoutStyles(paperSize, isSticker);
  return { title, body: html`${copies}`, styles, paperSize };
}
