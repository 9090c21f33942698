import { useTranslation } from 'react-i18next';

import { Banner, CardList, EmptyState, ListItem, Screen } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useNegativeStock } from '../../queries/reports';
import { formatVariantName } from '../../utils/text';
import { ProductThumbnail } from '../products/ProductThumbnail';
import { ReportState } from './ReportState';
import { useScopeName } from './useScopeName';

export function NegativeStockScreen({ route, navigation }) {
  const { storeId } = route.params;
  const { t } = useTranslation('reports');
  const { session } = useStores();
  const { formatNumber } = useFormat();
  const query = useNegativeStock(storeId);

  const renderLevel = ({ item }) => (
    <ListItem
      leading={<ProductThumbnail productId={item.product_id} />}
      title={item.name}
      subtitle={formatVariantName(item)}
      value={formatNumber(item.qty)}
      valueColor="error"
      valueCaption={session.getStore(item.store_id)?.name}
      onPress={() => navigation.navigate('StockDetail', { productId: item.product_id })}
    />
  );

  return (
    <Screen title={t('negativeStock.title')} subtitle={useScopeName(storeId)} isScrollable={false}>
      <ReportState
        query={query}
        isEmpty={query.items.length === 0}
        empty={<EmptyState icon="check-circle-outline" title={t('negativeStock.empty')} />}
      >
        <CardList
          pagedQuery={query}
          header={<Banner tone="warning" icon="alert-outline" message={t('negativeStock.hint')} />}
          keyExtractor={item => `${item.store_id}/${item.variant_id}`}
          renderItem={renderLevel}
        />
      </ReportState>
    </Screen>
  );
}
