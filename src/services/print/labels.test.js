import { buildLabelPrintout } from './labels';

const renderLabel = fields =>
  buildLabelPrintout({
    paperSize: 'a4',
    labels: [{ name: 'Tee', detail: 'Red M', price: '$9.00', copyCount: 1, ...fields }],
  }).body.toString();

test('repeats a label for each copy', () => {
  expect(renderLabel({ barcode: '00417', copyCount: 3 }).match(/<svg/g)).toHaveLength(3);
});

test("prints a product's name as text", () => {
  expect(renderLabel({ name: '<b>Lee & Sons</b>' })).toContain('&lt;b&gt;Lee &amp; Sons');
});
