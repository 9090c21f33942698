import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components';
import { useBestSellers } from '../../queries/reports';
import { spacing } from '../../theme';
import { BestSellerRow } from './BestSellerRow';
import { RangeReportScreen } from './RangeReportScreen';

export function BestSellersScreen({ route: { params: scope } }) {
  const { t } = useTranslation('reports');
  const query = useBestSellers(scope);

  return (
    <RangeReportScreen
      title={t('bestSellers.title')}
      scope={scope}
      query={query}
      isEmpty={query.items.length === 0}
    >
      <CardList
        pagedQuery={query}
        keyExtractor={item => item.product_id}
        renderItem={({ item, index }) => (
          <BestSellerRow
            item={item}
            rank={index + 1}
            topUnitCount={query.items[0].units_sold}
            scope={scope}
            style={styles.row}
          />
        )}
      />
    </RangeReportScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
