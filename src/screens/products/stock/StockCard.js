import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, StatusBadge, TopTabs } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { spacing } from '../../../theme';
import { StockMatrix } from './StockMatrix';
import { selectStockedVariants } from './useStoreStock';

/** One tab for each of `stores`, above the matrix and the incoming stock of `store`. */
export function StockCard({ product, stores, store, onStoreChange, ...matrixProps }) {
  const { t } = useTranslation('products');
  const { formatNumber } = useFormat();
  const { inTransitQty, onOrderQty, getQty } = store;

  return (
    <Card isPadded={false}>
      <TopTabs
        options={stores.map(({ id, name, qty }) => ({
          value: id,
          label: name,
          count: formatNumber(qty),
        }))}
        value={store.id}
        onChange={onStoreChange}
      />
      <Column gap={spacing.md} style={styles.content}>
        <StockMatrix
          {...matrixProps}
          product={selectStockedVariants(product, getQty)}
          getQty={getQty}
        />
        {inTransitQty + onOrderQty > 0 ? (
          <Row isWrapping>
            {inTransitQty > 0 ? (
              <StatusBadge
                tone="primary"
                icon="swap-horizontal"
                label={t('stock.inTransit', { qty: formatNumber(inTransitQty) })}
              />
            ) : null}
            {onOrderQty > 0 ? (
              <StatusBadge
                tone="primary"
                icon="truck-outline"
                label={t('stock.onOrder', { qty: formatNumber(onOrderQty) })}
              />
            ) : null}
          </Row>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
