const { TZDate } = require('@date-fns/tz');
const { addHours, isWeekend, max, min, startOfDay, subDays, subHours } = require('date-fns');
const { range, sortBy, sumBy, times, uniq } = require('lodash');

const DAY_COUNT = 60;
const OPENING_HOUR = 9;
const CLOSING_HOUR = 19;
const PAYMENT_METHODS = ['cash', 'cash', 'cash', 'card', 'card', 'transfer'];
// The oldest products never sell, so that the slow stock report has rows.
const UNSOLD_PRODUCT_COUNT = 3;

/** The stall is mostly wholesale; the second store is mostly retail. */
const STORE_PROFILES = [
  { dailyOrderCount: 6, wholesaleChance: 0.4 },
  { dailyOrderCount: 3, wholesaleChance: 0.08 },
];

/** Opening hours of a day. Today's end now, and start early enough to hold some trade. */
function getTradingHours(now, daysAgo) {
  const midnight = startOfDay(subDays(now, daysAgo));
  const closingTime = min([addHours(midnight, CLOSING_HOUR), now]);
  const openingTime = min([addHours(midnight, OPENING_HOUR), subHours(closingTime, 3)]);
  return [max([openingTime, midnight]).getTime(), closingTime.getTime()];
}

const calculateSubtotal = lines => sumBy(lines, line => line.qty * line.unitPrice);

function planRetailSale({ random, products, customers }) {
  const lines = uniq(times(random.getInteger(1, 3), () => random.pickPopularItem(products))).map(
    product => ({
      variant: random.pickItem(product.variants),
      qty: 1,
      unitPrice: Number(product.retail_price),
    }),
  );
  const regulars = customers.filter(customer => customer.tier === 'retail');
  const customer = random.isTrueWithChance(0.15) ? random.pickItem(regulars) : undefined;
  const total = calculateSubtotal(lines);
  return { tier: 'retail', customer, lines, discount: 0, total, paid: total };
}

function planSizeRuns(random, product) {
  const color = random.pickPopularItem(product.colors);
  const qty = product.sizes.length > 0 ? random.getInteger(1, 2) : random.getInteger(4, 10);
  return product.variants
    .filter(variant => variant.color === color)
    .map(variant => ({ variant, qty, unitPrice: Number(product.wholesale_price) }));
}

function planWholesaleSale({ random, products, customers }) {
  const lines = uniq(
    times(random.getInteger(1, 3), () => random.pickPopularItem(products)),
  ).flatMap(product => planSizeRuns(random, product));
  const customer = random.pickPopularItem(customers.filter(({ tier }) => tier === 'wholesale'));
  const subtotal = calculateSubtotal(lines);
  // Wholesale buyers haggle the total down to a round figure.
  const discount = random.isTrueWithChance(0.4) ? subtotal % 10 : 0;
  const total = subtotal - discount;
  const paid = random.pickItem([0, Math.floor(total / 20) * 10, total, total]);
  return { tier: 'wholesale', customer, lines, discount, total, paid };
}

function planStoreDay(shop, now, daysAgo, storeIndex) {
  const { random } = shop;
  const { dailyOrderCount, wholesaleChance } = STORE_PROFILES[storeIndex];
  const [openingTime, closingTime] = getTradingHours(now, daysAgo);
  const extraOrderCount = daysAgo === 0 || isWeekend(subDays(now, daysAgo)) ? 3 : 0;

  return times(dailyOrderCount + extraOrderCount + random.getInteger(-1, 2), () => ({
    ...(random.isTrueWithChance(wholesaleChance) ? planWholesaleSale(shop) : planRetailSale(shop)),
    store: shop.stores[storeIndex],
    method: random.pickItem(PAYMENT_METHODS),
    soldAt: new Date(random.getInteger(openingTime, closingTime)),
    daysAgo,
  }));
}

/** Plans two months of sales, oldest first. Prices are multiples of 0.5, so sums are exact. */
function planSales(shop) {
  const now = TZDate.tz(shop.stores[0].timezone);
  const sellingShop = { ...shop, products: shop.products.slice(0, -UNSOLD_PRODUCT_COUNT) };
  const sales = range(DAY_COUNT, -1).flatMap(daysAgo =>
    shop.stores.flatMap((_store, index) => planStoreDay(sellingShop, now, daysAgo, index)),
  );
  return sortBy(sales, 'soldAt');
}

module.exports = { planSales };
