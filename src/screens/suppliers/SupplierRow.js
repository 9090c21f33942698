import { useTranslation } from 'react-i18next';

import { Avatar, ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { getBalanceDisplay } from './describeBalance';

export function SupplierRow({ supplier, isSelected, onPress }) {
  const { t } = useTranslation('suppliers');
  const { formatMoney } = useFormat();
  const balance = supplier.balance && getBalanceDisplay(supplier.balance);

  return (
    <ListItem
      leading={<Avatar name={supplier.name} />}
      title={supplier.name}
      subtitle={supplier.phone}
      value={balance && balance.kind !== 'settled' ? formatMoney(balance.amount) : undefined}
      valueColor={balance?.color}
      valueCaption={balance && t(`balance.${balance.kind}`)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
