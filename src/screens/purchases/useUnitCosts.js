import { isEmpty, uniq } from 'lodash';
import { useState } from 'react';

import { useProductCosts } from '../../queries/purchases';

/**
 * Gives each of a form's `lines` a `unit_cost`: the one typed for its product, else the one on the
 * saved order, else the product's. A line with receipts keeps its own. Without `isEnabled` there is
 * none, and the server chooses.
 */
export function useUnitCosts(lines, isEnabled) {
  const [typedCosts, setTypedCosts] = useState({});
  const productIds = isEnabled ? uniq(lines.map(line => line.product_id)) : [];
  const productCosts = useProductCosts(productIds).data;
  const savedCosts = Object.fromEntries(
    lines.filter(line => line.unit_cost).map(line => [line.product_id, line.unit_cost]),
  );

  const getUnitCost = ({
    product_id: productId,
    unit_cost: savedCost,
    qty_received: receivedQty,
  }) =>
    productId in typedCosts && !receivedQty
      ? typedCosts[productId]
      : savedCost ?? savedCosts[productId] ?? productCosts?.[productId];

  return {
    addUnitCosts: formLines => formLines.map(line => ({ ...line, unit_cost: getUnitCost(line) })),
    setUnitCost: (productId, amount) => setTypedCosts(costs => ({ ...costs, [productId]: amount })),
    isDirty: !isEmpty(typedCosts),
  };
}

/** A typed cost is '' when blank and null when it is not an amount; an unknown one is undefined. */
export const hasInvalidCost = line => line.unit_cost === '' || line.unit_cost === null;
