import { groupBy, sortBy, sumBy, union } from 'lodash';

/** Returns the variants of `product` that can be picked. */
export const getActiveVariants = product => product.variants.filter(variant => !variant.archived);

export const countUnits = (variants, quantities) =>
  sumBy(variants, variant => quantities[variant.id] ?? 0);

/**
 * Returns `[{color, variants}]` with colours and sizes in the product's order. A product without
 * sizes has a single section, whose cells are its colours.
 */
export function buildSections(product, variants) {
  const colors = union(
    product.colors,
    variants.map(variant => variant.color),
  );
  const sizes = union(
    product.sizes,
    variants.map(variant => variant.size),
  );

  if (variants.every(variant => !variant.size)) {
    const orderedVariants = sortBy(variants, variant => colors.indexOf(variant.color));
    return [{ color: '', hasSizes: false, variants: orderedVariants }];
  }
  const variantsByColor = groupBy(variants, 'color');
  return colors
    .filter(color => variantsByColor[color])
    .map(color => ({
      color,
      hasSizes: true,
      variants: sortBy(variantsByColor[color], variant => sizes.indexOf(variant.size)),
    }));
}

/**
 * Replaces the size runs that were added before with `runCount` runs. `cells` are
 * `{id, label, qty, limit}`, and `addedUnits` maps a cell's ID to the units that runs put in it,
 * so that units added by tapping are kept. A run never takes a cell past its `limit`.
 */
export function applySizeRuns(cells, addedUnits, runCount) {
  const result = { changes: {}, addedUnits: {}, skippedSizes: [] };
  for (const { id, label, qty, limit = Infinity } of cells) {
    const tappedQty = Math.max((qty ?? 0) - (addedUnits[id] ?? 0), 0);
    const runQty = Math.max(Math.min(runCount, limit - tappedQty), 0);
    result.changes[id] = tappedQty + runQty;
    result.addedUnits[id] = runQty;
    if (runQty < runCount) {
      result.skippedSizes.push(label);
    }
  }
  return result;
}
