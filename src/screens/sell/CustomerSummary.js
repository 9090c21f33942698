import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { isPositiveAmount } from '../../utils/money';

/** "Wholesale · already owes $1,240.00", or the tier and `phone` when nothing is owed. */
export function CustomerSummary({ tier, balance = 0, phone }) {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const hasDebt = isPositiveAmount(balance);

  return (
    <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
      {t(`common:tier.${tier}`)}
      {hasDebt || phone ? ' · ' : null}
      {hasDebt ? (
        <Text variant="bodySmall" weight="medium" color="warning">
          {t('customer.owes', { amount: formatMoney(balance) })}
        </Text>
      ) : (
        phone
      )}
    </Text>
  );
}
