import { useTranslation } from 'react-i18next';

import { LoadedScreen } from '../../components';
import { useOrder } from '../../queries/orders';
import { ReturnForm } from './returns/ReturnForm';

export function ReturnOrderScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.orderId);

  return (
    <LoadedScreen query={query} title={t('return.title')} errorTitle={t('detail.error')}>
      {order => <ReturnForm order={order} />}
    </LoadedScreen>
  );
}
