import Big from 'big.js';

import { getCurrencySymbol } from '../constants/currencies';
import { isNegativeAmount, isPositiveAmount, toAmount } from './money';

// Hermes' Intl.NumberFormat converts to a float and has no formatToParts on iOS, so it cannot
// format a 16-digit amount exactly.
const NUMBER_LOCALES = {
  en: { groupSeparator: ',', decimalSeparator: '.', isSymbolFirst: true },
  zh: { groupSeparator: ',', decimalSeparator: '.', isSymbolFirst: true },
  vi: { groupSeparator: '.', decimalSeparator: ',', isSymbolFirst: false },
};
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';
const MAX_INTEGER_DIGITS = 14;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d{0,2}))?$/;

function getSign(value, isSigned) {
  if (isNegativeAmount(value)) {
    return MINUS_SIGN;
  }
  return isSigned && isPositiveAmount(value) ? '+' : '';
}

/** Creates the number and money functions of `useFormat` for one language and currency. */
export function createNumberFormat({ language, currency, decimals }) {
  const { groupSeparator, decimalSeparator, isSymbolFirst } = NUMBER_LOCALES[language];
  const symbol = getCurrencySymbol(currency);

  function formatMagnitude(value, fractionDigits) {
    const [integer, fraction] = new Big(value).abs().toFixed(fractionDigits).split('.');
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return fraction ? `${groupedInteger}${decimalSeparator}${fraction}` : groupedInteger;
  }

  function addSymbol(magnitude) {
    if (!isSymbolFirst) {
      return `${magnitude}${NO_BREAK_SPACE}${symbol}`;
    }
    return /[a-zł]$/i.test(symbol) ? `${symbol}${NO_BREAK_SPACE}${magnitude}` : symbol + magnitude;
  }

  function splitAmount(text) {
    const plainMatch = PLAIN_AMOUNT.exec(text);
    if (plainMatch) {
      return { integer: plainMatch[1], fraction: plainMatch[2] ?? '' };
    }
    const groupedMatch = GROUPED_AMOUNT.exec(text);
    if (!groupedMatch) {
      return null;
    }
    const [, groupedInteger, usedGroupSeparator, usedDecimalSeparator, fraction = ''] =
      groupedMatch;
    // In English, "19.905" is a price with a stray digit more often than it is 19,905.
    const isAmbiguous =
      decimals > 0 && usedGroupSeparator === decimalSeparator && !usedDecimalSeparator;
    return isAmbiguous ? null : { integer: groupedInteger.replace(/\D/g, ''), fraction };
  }

  /** Accepts a decimal point or comma, since the keypad follows the device and not `language`. */
  function parseAmount(text) {
    const parts = splitAmount(text.replace(symbol, '').normalize('NFKC').replace(/\s/g, ''));
    const isValid =
      parts !== null &&
      parts.integer + parts.fraction !== '' &&
      parts.integer.length <= MAX_INTEGER_DIGITS &&
      parts.fraction.length <= decimals;
    return isValid ? toAmount(`0${parts.integer}.${parts.fraction}0`) : null;
  }

  return {
    currency,
    currencySymbol: symbol,
    decimals,
    decimalSeparator,
    parseAmount,
    formatMoney: (amount, { signed = false } = {}) =>
      getSign(amount, signed) + addSymbol(formatMagnitude(amount, decimals)),
    formatAmount: (amount, { signed = false } = {}) =>
      getSign(amount, signed) + formatMagnitude(amount, decimals),
    formatAmountInput: amount => new Big(amount).toFixed(decimals).replace('.', decimalSeparator),
    formatNumber: (value, { signed = false } = {}) =>
      getSign(value, signed) + formatMagnitude(value),
  };
}
