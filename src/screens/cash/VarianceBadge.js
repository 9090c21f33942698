import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { isNegativeAmount, isZeroAmount, negateAmount } from '../../utils/money';

/** `variance` is counted cash less expected cash. */
export function VarianceBadge({ variance, isDense }) {
  const { t } = useTranslation('cash');
  const { formatMoney } = useFormat();

  if (isZeroAmount(variance)) {
    return (
      <StatusBadge isDense={isDense} tone="success" icon="check" label={t('dayClose.exact')} />
    );
  }
  return isNegativeAmount(variance) ? (
    <StatusBadge
      isDense={isDense}
      tone="error"
      label={t('dayClose.short', { amount: formatMoney(negateAmount(variance)) })}
    />
  ) : (
    <StatusBadge
      isDense={isDense}
      tone="warning"
      label={t('dayClose.over', { amount: formatMoney(variance) })}
    />
  );
}
