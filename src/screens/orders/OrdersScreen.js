import { useTranslation } from 'react-i18next';

import { ListDetail } from '../../components';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { OrderDetail } from './detail/OrderDetail';
import { OrderList } from './list/OrderList';

export function OrdersScreen({ route }) {
  const { t } = useTranslation('orders');
  const { selectedId, open } = useDetailSelection('OrderDetail', 'orderId');
  const customerId = route.params?.customerId;

  return (
    <ListDetail
      list={
        <OrderList
          key={customerId}
          customerId={customerId}
          selectedId={selectedId}
          onSelect={open}
        />
      }
      detail={selectedId && <OrderDetail key={selectedId} orderId={selectedId} />}
      placeholder={t('list.select')}
      placeholderIcon="receipt-text-outline"
    />
  );
}
