import { html, renderStyleSheet } from './html';
import { getPaper } from './paper';
import { BASE_STYLES, ROLL_STYLES, SHEET_STYLES } from './styles';

function getPaperStyles(paperSize) {
  const { isRoll, width, height, margin, fontSize } = getPaper(paperSize);
  return `
    @page { size: ${width}mm ${height}mm; margin: ${margin}mm; }
    body { max-width: ${width - 2 * margin}mm; margin: 0 auto; font-size: ${fontSize}px; }
    ${isRoll ? ROLL_STYLES : SHEET_STYLES}
  `;
}

/** Returns a whole HTML page. `body` comes from the `html` tag, and `styles` is extra CSS. */
export function renderDocument({ title, paperSize, language, body, styles = '' }) {
  return html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${renderStyleSheet(BASE_STYLES + getPaperStyles(paperSize) + styles)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}
