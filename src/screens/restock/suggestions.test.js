import { buildPurchaseParams } from './suggestions';

const buildSuggestion = (supplierId, suggestedQuantities = [1]) => ({
  product_id: 'product',
  last_supplier_id: supplierId,
  last_supplier_name: 'Harbour Knits',
  variants: suggestedQuantities.map((qty, index) => ({
    variant_id: `variant-${index}`,
    suggested_qty: qty,
  })),
});

test('orders only the variants that have a suggested quantity', () => {
  const { lines } = buildPurchaseParams([buildSuggestion('knits', [0, 4])]);

  expect(lines).toMatchObject([{ variant_id: 'variant-1', qty: 4 }]);
});

test('presets the one supplier that the products were bought from', () => {
  const { supplier } = buildPurchaseParams([buildSuggestion(undefined), buildSuggestion('knits')]);

  expect(supplier).toEqual({ id: 'knits', name: 'Harbour Knits' });
});

test('presets no supplier when the products have several', () => {
  const { supplier } = buildPurchaseParams([buildSuggestion('denim'), buildSuggestion('knits')]);

  expect(supplier).toBeUndefined();
});
