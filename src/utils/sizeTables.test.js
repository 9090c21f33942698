import { groupLinesByProduct } from './sizeTables';

const product = { colors: ['Sage', 'Oat'], sizes: ['8', '9', '10', '11'] };
const buildLine = (color, size, qty) => ({ product_id: 'shoe', color, size, qty });
const groupLines = lines => groupLinesByProduct(lines, { getProduct: () => product })[0];

test("keeps the product's order of colours and sizes, and leaves out unused ones", () => {
  const table = groupLines([buildLine('Oat', '10', 1), buildLine('Sage', '8', 1)]);

  expect(table).toMatchObject({ sizes: ['8', '10'], rows: [{ color: 'Sage' }, { color: 'Oat' }] });
});

test('puts a size that the product no longer has last', () => {
  const table = groupLines([buildLine('Oat', '7', 1), buildLine('Oat', '9', 1)]);

  expect(table.sizes).toEqual(['9', '7']);
});

test('adds up the lines of one cell, row and table', () => {
  const table = groupLines([buildLine('Oat', '8', 2), buildLine('Oat', '8', 3)]);

  expect(table).toMatchObject({ qty: 5, rows: [{ qty: 5, cells: [{ qty: 5 }] }] });
});
