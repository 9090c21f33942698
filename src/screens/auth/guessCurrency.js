import { CURRENCY_CODES, DEFAULT_CURRENCY } from '../../constants/currencies';

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** A national currency's ISO 4217 code starts with the ISO 3166 code of its region. */
export function guessCurrency(region) {
  if (EURO_REGIONS.includes(region)) {
    return 'EUR';
  }
  return CURRENCY_CODES.find(code => code.slice(0, 2) === region) ?? DEFAULT_CURRENCY;
}
