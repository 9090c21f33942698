import { sumBy, uniqBy } from 'lodash';

import { buildLine } from '../documentLines/lines';

export const getSuggestedQty = suggestion => sumBy(suggestion.variants, 'suggested_qty');

function buildSuggestedLines({ product_id: id, product_code: code, product_name: name, variants }) {
  return variants
    .filter(variant => variant.suggested_qty > 0)
    .map(variant =>
      buildLine({ id, code, name }, { ...variant, id: variant.variant_id }, variant.suggested_qty),
    );
}

/** Returns the params of PurchaseForm. The supplier is preset only when the products share one. */
export function buildPurchaseParams(suggestions) {
  const [first, ...others] = uniqBy(
    suggestions.filter(item => item.last_supplier_id),
    'last_supplier_id',
  );
  return {
    lines: suggestions.flatMap(buildSuggestedLines),
    supplier:
      first && others.length === 0
        ? { id: first.last_supplier_id, name: first.last_supplier_name }
        : undefined,
  };
}
