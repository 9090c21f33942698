import { useTranslation } from 'react-i18next';

import { Avatar, ListItem, StatusBadge, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { describeCustomer } from '../../utils/customerEntries';
import { isDebtor } from './sortCustomers';
import { useDebtAge } from './useDebtAge';

export function CustomerRow({ customer, isSelected, onPress }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const debtAge = useDebtAge(customer);
  const hasDebt = isDebtor(customer);

  return (
    <ListItem
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {describeCustomer(customer)}
        </Text>
      }
      value={hasDebt ? formatMoney(customer.balance) : undefined}
      valueColor="warning"
      valueCaption={
        debtAge && (
          <StatusBadge
            isDense
            tone={debtAge.tone}
            label={t('dayCount', { count: debtAge.dayCount })}
          />
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
