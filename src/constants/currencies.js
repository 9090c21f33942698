// The ISO 4217 currencies on offer. Each has 0 or 2 decimals; the server says which.
const CURRENCY_SYMBOLS = {
  USD: '$',
  CNY: '¥',
  VND: '₫',
  EUR: '€',
  GBP: '£',
  AED: 'AED',
  AUD: '$',
  BDT: '৳',
  BRL: 'R$',
  CAD: '$',
  CHF: 'CHF',
  GHS: 'GH₵',
  HKD: 'HK$',
  IDR: 'Rp',
  INR: '₹',
  JPY: '¥',
  KES: 'KSh',
  KRW: '₩',
  MXN: '$',
  MYR: 'RM',
  NGN: '₦',
  NZD: '$',
  PHP: '₱',
  PKR: 'Rs',
  PLN: 'zł',
  SGD: '$',
  THB: '฿',
  TRY: '₺',
  TWD: 'NT$',
  ZAR: 'R',
};

export const CURRENCY_CODES = Object.keys(CURRENCY_SYMBOLS);

export const DEFAULT_CURRENCY = 'USD';

export const getCurrencySymbol = code => CURRENCY_SYMBOLS[code] ?? code;
