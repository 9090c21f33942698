import Big from 'big.js';

// An amount is a decimal string with two decimals, as in the API. It is never a float.

export const ZERO_AMOUNT = '0.00';

function roundAmount(value, decimals) {
  const rounded = new Big(value).round(decimals, Big.roundHalfUp);
  return rounded.eq(0) ? ZERO_AMOUNT : rounded.toFixed(2);
}

export const toAmount = value => roundAmount(value, 2);

export const sumAmounts = amounts =>
  toAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));

export const addAmounts = (...amounts) => sumAmounts(amounts);

export const subtractAmounts = (left, right) => toAmount(new Big(left).minus(right));

export const multiplyAmount = (amount, factor) => toAmount(new Big(amount).times(factor));

export const negateAmount = amount => multiplyAmount(amount, -1);

/** Returns -1, 0 or 1, as a sort comparator does. */
export const compareAmounts = (left, right) => new Big(left).cmp(right);

export const minAmount = (left, right) => toAmount(compareAmounts(left, right) < 0 ? left : right);

export const maxAmount = (left, right) => toAmount(compareAmounts(left, right) > 0 ? left : right);

export const isZeroAmount = amount => compareAmounts(amount, 0) === 0;

export const isPositiveAmount = amount => compareAmounts(amount, 0) > 0;

export const isNegativeAmount = amount => compareAmounts(amount, 0) < 0;
