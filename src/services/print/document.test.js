import { range } from 'lodash';

import { groupLinesByProduct } from '../../utils/sizeTables';
import { renderDocument } from './document';
import { html } from './html';
import { renderSizeTable } from './parts';

const render = options =>
  renderDocument({ title: 'Receipt', paperSize: 'a4', language: 'en', body: html``, ...options });

test("prints users' text as text, in nested parts too", () => {
  const rows = ['<b>Lee & Sons</b>'].map(name => html`<td>${name}</td>`);

  const page = render({ body: html`${rows}` });

  expect(page).toContain('<td>&lt;b&gt;Lee &amp; Sons&lt;/b&gt;</td>');
});

test('prints zero, but nothing for false or a missing value', () => {
  expect(html`${0}${false}${null}${undefined}`.toString()).toBe('0');
});

test('limits an 80 mm receipt to 72 mm of content', () => {
  expect(render({ paperSize: '80mm' })).toContain('max-width: 72mm');
});

test.each([
  ['58mm', 2],
  ['a4', 1],
])('ten sizes on %s paper take %i tables', (paperSize, expectedCount) => {
  const lines = range(36, 46).map(size => ({ product_id: 'shoe', color: 'Tan', size, qty: 1 }));

  const markup = renderSizeTable(groupLinesByProduct(lines)[0], { paperSize }).toString();

  expect(markup.match(/<table/g)).toHaveLength(expectedCount);
});
