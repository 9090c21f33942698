/** Returns "3 styles · 32 pcs". `t` may be bound to any namespace. */
export function describeCartSize(cart, t) {
  return [
    t('common:styleCount', { count: cart.filledItems.length }),
    t('common:pieceCount', { count: cart.totals.unitCount }),
  ].join(' · ');
}
