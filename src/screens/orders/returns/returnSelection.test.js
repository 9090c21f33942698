import { buildProduct } from '../../../testing/builders';
import { buildOrder, buildOrderLine } from '../../../testing/orderBuilders';
import { buildReturnLines, listReturnableProducts } from './returnSelection';

const product = buildProduct();
const buildLine = overrides => buildOrderLine(product, product.variants[0], overrides);
const listProducts = lines => listReturnableProducts(buildOrder(product, { lines }), () => product);

test('offers only the units that have not been returned', () => {
  const products = listProducts([buildLine({ qty: 4, returned_qty: 3 }), buildLine({ qty: -3 })]);

  expect(products.map(item => item.returnableQty)).toEqual([1]);
});

test('keeps a variant sold at two prices apart', () => {
  const products = listProducts([buildLine(), buildLine({ unit_price: '45.00' })]);

  expect(products.map(item => item.unitPrice)).toEqual(['50.00', '45.00']);
});

test("takes a cell's units from its lines in order", () => {
  const lines = [buildLine({ qty: 2 }), buildLine({ qty: 2 })];

  expect(buildReturnLines(listProducts(lines), { [lines[0].id]: 3 })).toEqual([
    { line_id: lines[0].id, qty: 2 },
    { line_id: lines[1].id, qty: 1 },
  ]);
});
