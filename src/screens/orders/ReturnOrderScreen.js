import { useTranslation } from 'react-i18next';

import { DetailSkeleton, QueryState, Screen } from '../../components';
import { useOrder } from '../../queries/orders';
import { ReturnForm } from './returns/ReturnForm';

export function ReturnOrderScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.orderId);

  if (query.data) {
    return <ReturnForm order={query.data} />;
  }
  return (
    <Screen title={t('return.title')} isScrollable={false}>
      <QueryState
        query={query}
        skeleton={<DetailSkeleton isInset />}
        errorTitle={t('detail.error')}
      />
    </Screen>
  );
}
