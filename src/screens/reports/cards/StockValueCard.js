import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, SummaryRow } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { spacing } from '../../../theme';
import { ProductThumbnail } from '../../products/ProductThumbnail';
import { CardLink, ReportCard } from './ReportCard';

/** Without view_cost, `stock` has no values and the card shows unit counts. */
export function StockValueCard({ stock, storeId }) {
  const { t } = useTranslation('reports');
  const { formatMoney, formatNumber } = useFormat();
  const hasValue = stock.stock_value !== undefined;
  const formatUnits = count => t('common:pieceCount', { count });

  return (
    <ReportCard
      testID="stock-value"
      title={hasValue ? t('stock.valueTitle') : t('stock.title')}
      amount={hasValue ? formatMoney(stock.stock_value) : formatUnits(stock.unit_count)}
      subtitle={hasValue ? t('stock.atCost', { units: formatUnits(stock.unit_count) }) : null}
      footer={
        <>
          <CardLink label={t('slowStock.title')} routeName="SlowStock" params={{ storeId }} />
          {stock.negative_variant_count > 0 ? (
            <CardLink
              label={`${t('negativeStock.title')} · ${formatNumber(stock.negative_variant_count)}`}
              routeName="NegativeStock"
              params={{ storeId }}
            />
          ) : (
            <CardLink label={t('stock.restock')} routeName="Restock" />
          )}
        </>
      }
    >
      <Row style={styles.thumbnails}>
        {stock.most_stocked_product_ids.map(productId => (
          <ProductThumbnail key={productId} productId={productId} size={56} />
        ))}
      </Row>
      {stock.in_transit_unit_count > 0 ? (
        <SummaryRow
          label={storeId ? t('stock.inTransitExcluded') : t('stock.inTransitIncluded')}
          value={
            hasValue
              ? formatMoney(stock.in_transit_value)
              : formatUnits(stock.in_transit_unit_count)
          }
        />
      ) : null}
    </ReportCard>
  );
}

const styles = StyleSheet.create({ thumbnails: { paddingVertical: spacing.xs } });
