import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetail } from '../../components';
import { useLayout } from '../../theme';
import { OrderDetail } from './detail/OrderDetail';
import { OrderList } from './list/OrderList';

export function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState(null);
  const customerId = route.params?.customerId;

  const openOrder = orderId =>
    isWide ? setSelectedId(orderId) : navigation.navigate('OrderDetail', { orderId });

  return (
    <ListDetail
      list={
        <OrderList
          key={customerId}
          customerId={customerId}
          selectedId={isWide ? selectedId : null}
          onSelect={openOrder}
        />
      }
      detail={selectedId && <OrderDetail key={selectedId} orderId={selectedId} />}
      placeholder={t('list.select')}
      placeholderIcon="receipt-text-outline"
    />
  );
}
