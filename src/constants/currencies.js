// ISO 4217 currencies with 0 or 2 decimals, which is what the database's numeric columns hold.
const CURRENCIES = {
  USD: { symbol: '$', decimals: 2 },
  CNY: { symbol: '¥', decimals: 2 },
  VND: { symbol: '₫', decimals: 0 },
  EUR: { symbol: '€', decimals: 2 },
  GBP: { symbol: '£', decimals: 2 },
  AED: { symbol: 'AED', decimals: 2 },
  AUD: { symbol: '$', decimals: 2 },
  BDT: { symbol: '৳', decimals: 2 },
  BRL: { symbol: 'R$', decimals: 2 },
  CAD: { symbol: '$', decimals: 2 },
  CHF: { symbol: 'CHF', decimals: 2 },
  GHS: { symbol: 'GH₵', decimals: 2 },
  HKD: { symbol: 'HK$', decimals: 2 },
  IDR: { symbol: 'Rp', decimals: 2 },
  INR: { symbol: '₹', decimals: 2 },
  JPY: { symbol: '¥', decimals: 0 },
  KES: { symbol: 'KSh', decimals: 2 },
  KRW: { symbol: '₩', decimals: 0 },
  MXN: { symbol: '$', decimals: 2 },
  MYR: { symbol: 'RM', decimals: 2 },
  NGN: { symbol: '₦', decimals: 2 },
  NZD: { symbol: '$', decimals: 2 },
  PHP: { symbol: '₱', decimals: 2 },
  PKR: { symbol: 'Rs', decimals: 2 },
  PLN: { symbol: 'zł', decimals: 2 },
  SGD: { symbol: '$', decimals: 2 },
  THB: { symbol: '฿', decimals: 2 },
  TRY: { symbol: '₺', decimals: 2 },
  TWD: { symbol: 'NT$', decimals: 2 },
  ZAR: { symbol: 'R', decimals: 2 },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);

export const DEFAULT_CURRENCY = 'USD';

export function getCurrency(code) {
  return CURRENCIES[code] ?? { symbol: code, decimals: 2 };
}
