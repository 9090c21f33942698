import { groupBy, map, mapValues, pickBy, sumBy } from 'lodash';

import { isPositiveAmount } from '../utils/money';
import { getTierPrice } from '../utils/prices';

/** Groups order lines into cart items. Lines whose variant `isIncluded` refuses are left out. */
function buildItems(catalog, lines, { tier, keepsPrices, isIncluded }) {
  const matches = lines
    .map(line => ({ line, ...catalog.getVariant(line.variant_id) }))
    .filter(match => match.product && isIncluded(match));

  return map(groupBy(matches, 'product.id'), (productMatches, productId) => {
    const [{ product, line }] = productMatches;
    const hasCustomPrice = keepsPrices && line.unit_price !== getTierPrice(product, tier);
    const netQuantities = mapValues(groupBy(productMatches, 'variant.id'), variantMatches =>
      sumBy(variantMatches, 'line.qty'),
    );
    return {
      productId,
      customPrice: hasCustomPrice ? line.unit_price : null,
      quantities: pickBy(netQuantities, qty => qty > 0),
    };
  });
}

function buildTerms({ discount, note }) {
  return { discount: isPositiveAmount(discount ?? 0) ? discount : '', note: note ?? '' };
}

/**
 * Returns a Cart snapshot for a past order. A repeat takes the quantities first sold, at today's
 * prices. An exact copy (`isCopy`) is net of returns and keeps the prices, discount and note.
 */
export function buildCartFromOrder(catalog, order, { isCopy }) {
  const { tier, customer_id: customerId = null } = order;
  const lines = isCopy ? order.lines : order.lines.filter(line => line.qty > 0);
  const isIncluded = ({ product, variant }) => isCopy || !(product.archived || variant.archived);

  return {
    ...(isCopy && buildTerms(order)),
    customerId,
    tier,
    items: buildItems(catalog, lines, { tier, keepsPrices: isCopy, isIncluded }),
    payments: [{ isAutomatic: !customerId || tier === 'retail' }],
  };
}

/** Returns a Cart snapshot that corrects a rejected queue entry, with the payments as taken. */
export function buildCartFromQueueEntry(catalog, { clientUuid, request }) {
  const cart = buildCartFromOrder(catalog, request, { isCopy: true });
  const payments = request.payments.map(({ method, amount }) => ({
    method,
    typedAmount: amount,
    isAutomatic: false,
  }));

  return {
    ...cart,
    correctedUuid: clientUuid,
    payments: payments.length > 0 ? payments : [{ isAutomatic: false }],
  };
}
