import { i18n } from '../../i18n';
import { isNegativeAmount, isPositiveAmount, negateAmount } from '../../utils/money';

/** Returns how to show a supplier's `balance`. A negative one is credit with the supplier. */
export function getBalanceDisplay(balance) {
  if (isNegativeAmount(balance)) {
    return { kind: 'credit', amount: negateAmount(balance), color: 'success' };
  }
  return isPositiveAmount(balance)
    ? { kind: 'owed', amount: balance, color: 'warning' }
    : { kind: 'settled', amount: balance, color: 'textSecondary' };
}

export function describeBalance(balance, formatMoney) {
  const { kind, amount } = getBalanceDisplay(balance);
  return i18n.t(`suppliers:balanceSentence.${kind}`, { amount: formatMoney(amount) });
}
