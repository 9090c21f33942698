/** A product without a wholesale price sells at its retail price in both tiers. */
export const getTierPrice = (product, tier) =>
  (tier === 'wholesale' ? product.wholesale_price : null) ?? product.retail_price;
