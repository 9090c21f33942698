import { i18n } from '../i18n';
import { isPositiveAmount } from './money';

/** The rules of a FormAmountField that needs an amount above zero. */
export const POSITIVE_AMOUNT_RULES = {
  validate: amount =>
    (amount !== '' && isPositiveAmount(amount)) || i18n.t('common:validation.positiveAmount'),
};
