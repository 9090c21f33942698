import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListDetail } from '../../components';
import { useBestSellers } from '../../queries/reports';
import { makeStyles, spacing, useLayout } from '../../theme';
import { BestSellerRow } from './BestSellerRow';
import { ProductSales } from './ProductSalesScreen';
import { RangeReportScreen } from './RangeReportScreen';

export function BestSellersScreen({ route: { params: scope }, navigation }) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { isWide } = useLayout();
  const query = useBestSellers(scope);
  const [tappedProductId, setTappedProductId] = useState(null);
  const selectedProductId = isWide ? tappedProductId ?? query.items[0]?.product_id : undefined;

  const openProduct = productId =>
    isWide
      ? setTappedProductId(productId)
      : navigation.navigate('ProductSales', { ...scope, productId });

  const renderProduct = ({ item, index }) => (
    <BestSellerRow
      item={item}
      rank={index + 1}
      topUnitCount={query.items[0].units_sold}
      onPress={() => openProduct(item.product_id)}
      style={[styles.row, item.product_id === selectedProductId && styles.selected]}
    />
  );

  const list = (
    <RangeReportScreen
      title={t('bestSellers.title')}
      scope={scope}
      query={query}
      isEmpty={query.items.length === 0}
    >
      <CardList
        pagedQuery={query}
        keyExtractor={item => item.product_id}
        renderItem={renderProduct}
      />
    </RangeReportScreen>
  );

  return (
    <ListDetail
      list={list}
      detail={selectedProductId && <ProductSales productId={selectedProductId} scope={scope} />}
      placeholderIcon="chart-bar"
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  selected: { backgroundColor: colors.primaryContainer },
}));
