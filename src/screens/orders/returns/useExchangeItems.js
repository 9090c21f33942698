import { uniq } from 'lodash';
import { useState } from 'react';

import { useStores } from '../../../context/StoresContext';
import { calculateOrderTotals } from '../../../utils/orderTotals';
import { getTierPrice } from '../../../utils/prices';

/** Holds what the customer takes in an exchange on `order`. Call it from an observer. */
export function useExchangeItems(order) {
  const { catalog } = useStores();
  const [quantities, setQuantities] = useState({});
  const [pricesByProductId, setPricesByProductId] = useState({});

  // Another size of the same product costs what it did on the order.
  const getPrice = product =>
    pricesByProductId[product.id] ??
    order.lines.find(line => line.product_id === product.id)?.unit_price ??
    getTierPrice(product, order.tier);

  const pickedVariants = Object.keys(quantities)
    .filter(variantId => quantities[variantId] > 0)
    .flatMap(variantId => catalog.getVariant(variantId) ?? []);
  // A variant has one line, so its ID also names that line in a refusal.
  const lines = pickedVariants.map(({ product, variant }) => ({
    id: variant.id,
    variant_id: variant.id,
    qty: quantities[variant.id],
    unit_price: getPrice(product),
  }));

  return {
    products: uniq(pickedVariants.map(({ product }) => product)),
    lines,
    total: calculateOrderTotals(lines).total,
    pickerProps: {
      storeId: order.store_id,
      quantities,
      onChange: changes => setQuantities(current => ({ ...current, ...changes })),
      getPrice,
      onPriceChange: (product, price) =>
        setPricesByProductId(current => ({ ...current, [product.id]: price })),
    },
  };
}
