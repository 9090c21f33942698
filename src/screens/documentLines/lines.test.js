import { buildProduct } from '../../testing/builders';
import { allocateQuantities, applyQuantityChanges, buildLine, buildLineProduct } from './lines';

const product = buildProduct();
const [variant, otherVariant] = product.variants;
const getQuantities = lines => lines.map(line => line.qty);

test('a line keeps its ID after its quantity was cleared and entered again', () => {
  const line = buildLine(product, variant, 3);

  const clearedLines = applyQuantityChanges([line], { [variant.id]: null }, product);

  expect(applyQuantityChanges(clearedLines, { [variant.id]: 5 }, product)).toEqual([
    { ...line, qty: 5 },
  ]);
});

test('only a positive quantity adds a line', () => {
  const lines = applyQuantityChanges([], { [variant.id]: 0, [otherVariant.id]: 2 }, product);

  expect(lines).toMatchObject([{ variant_id: otherVariant.id, qty: 2 }]);
});

test('a change to a variant with several lines sets their sum', () => {
  const lines = [buildLine(product, variant, 3), buildLine(product, variant, 4)];

  expect(getQuantities(applyQuantityChanges(lines, { [variant.id]: 8 }, product))).toEqual([8, 0]);
});

test('a count fills the lines of its variant in order, each up to its limit', () => {
  const lines = [buildLine(product, variant, 3), buildLine(product, variant, 4)];

  expect(getQuantities(allocateQuantities(lines, { [variant.id]: 5 }, line => line.qty))).toEqual([
    3, 2,
  ]);
});

test('lines describe a product that the device has not synced', () => {
  const lineProduct = buildLineProduct([buildLine(product, variant, 1)], () => undefined);

  expect(lineProduct).toMatchObject({ name: product.name, variants: [{ id: variant.id }] });
});
