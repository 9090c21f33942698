import { useTranslation } from 'react-i18next';

import { ListItem, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { isPositiveAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { CASH_ENTRY_ICONS, getCashEntrySubject, getCashEntryTitle } from './describeCashEntry';

export function CashEntryRow({ entry, isSelected, onPress }) {
  const { t } = useTranslation('cash');
  const { formatMoney, formatTime } = useFormat();
  const details = [
    formatTime(entry.occurred_at),
    t(`common:method.${entry.method}`),
    entry.created_by_name,
  ];
  const lines = [getCashEntrySubject(entry), joinDetails(...details)];

  return (
    <ListItem
      {...CASH_ENTRY_ICONS[entry.kind]}
      title={getCashEntryTitle(entry)}
      subtitle={
        <>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {line}
            </Text>
          ))}
        </>
      }
      value={formatMoney(entry.amount, { signed: true })}
      valueColor={isPositiveAmount(entry.amount) ? 'success' : 'text'}
      valueCaption={formatMoney(entry.running_balance)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
