import { compact } from 'lodash';
import { useTranslation } from 'react-i18next';

import { Column, ListItem, StatusBadge, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';

const AMOUNT_CODES = ['rounded_amount', 'missing_price', 'price_differs', 'balance_changed'];

export function RowErrorItem({ rowError }) {
  const { t } = useTranslation('data');
  const { formatMoney } = useFormat();
  const { code, field, value, used_value: usedValue, is_skipped: isSkipped } = rowError;
  const location = compact([
    t('report.row', { number: rowError.row_number }),
    field && t(`field.${field}`),
    value && `“${value}”`,
  ]);

  return (
    <ListItem
      icon={isSkipped ? 'close-circle-outline' : 'alert-outline'}
      iconTone={isSkipped ? 'error' : 'warning'}
      title={t(`rowError.${code}.title`)}
      subtitle={
        <Column gap={2}>
          <Text variant="bodySmall">{location.join(' · ')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`rowError.${code}.message`, {
              used: AMOUNT_CODES.includes(code) ? formatMoney(usedValue) : usedValue,
            })}
          </Text>
        </Column>
      }
      trailing={
        isSkipped ? <StatusBadge isDense tone="error" label={t('report.rowSkipped')} /> : null
      }
    />
  );
}
