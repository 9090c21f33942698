import { renderDocument } from './document';
import { html } from './html';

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
