import { DEFAULT_CURRENCY } from '../constants/currencies';
import { DEFAULT_LANGUAGE } from '../constants/settings';
import { createDateFormat } from './dateFormat';
import { createNumberFormat } from './numberFormat';

/** Creates the formatting functions that screens, components and printouts share. */
export function createFormat({
  language = DEFAULT_LANGUAGE,
  currency = DEFAULT_CURRENCY,
  decimals = 2,
  utcOffset = '+00:00',
  getCurrentInstant = () => new Date().toISOString(),
} = {}) {
  return {
    language,
    ...createNumberFormat({ language, currency, decimals }),
    ...createDateFormat({ language, utcOffset, getCurrentInstant }),
  };
}
