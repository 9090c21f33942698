import { useTranslation } from 'react-i18next';

import { Avatar, CardList, ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useDocumentLink } from '../../hooks/useDocumentLink';
import { useCustomerSales } from '../../queries/reports';
import { RangeReportScreen } from './RangeReportScreen';

export function CustomerSalesScreen({ route: { params: scope } }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormat();
  const getDocumentLink = useDocumentLink();
  const query = useCustomerSales(scope);

  const renderCustomer = ({ item }) => (
    <ListItem
      leading={<Avatar name={item.name} />}
      title={item.name ?? t('common:walkIn')}
      subtitle={[
        t('common:orderCount', { count: item.order_count }),
        t('common:pieceCount', { count: item.units_sold }),
      ].join(' · ')}
      value={formatMoney(item.net_sales)}
      onPress={item.customer_id && getDocumentLink('customer', item.customer_id)}
    />
  );

  return (
    <RangeReportScreen
      title={t('customerSales.title')}
      scope={scope}
      query={query}
      isEmpty={query.items.length === 0}
    >
      <CardList
        pagedQuery={query}
        keyExtractor={item => item.customer_id ?? 'walk-in'}
        renderItem={renderCustomer}
      />
    </RangeReportScreen>
  );
}
