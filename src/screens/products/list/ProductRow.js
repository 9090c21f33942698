import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Column, Icon, ListItem, ProductPhoto, Row, StatusBadge, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { spacing } from '../../../theme';

const COLUMN_SORTS = ['stock', 'sales'];

function getQtyColor({ qty, isLow }) {
  if (qty <= 0) {
    return 'error';
  }
  return isLow ? 'warning' : 'text';
}

/** `unitsSold` is undefined while the sales are unknown, as they are offline. */
export const ProductRow = memo(function ProductRow({ row, unitsSold, isSelected, onPress }) {
  const { t } = useTranslation('products');
  const { formatMoney, formatNumber } = useFormat();
  const { product, qty, isLow } = row;
  const soldText = unitsSold === undefined ? '–' : formatNumber(unitsSold);

  return (
    <ListItem
      aria-label={t('list.rowLabel', { name: product.name, code: product.code, qty, soldText })}
      aria-selected={isSelected}
      title={product.name}
      subtitle={`${product.code} · ${formatMoney(product.retail_price)}`}
      leading={<ProductPhoto path={product.thumbnail_paths[0]} size={56} />}
      trailing={
        <Row gap={0}>
          <Column align="flex-end" gap={2} style={styles.stock}>
            <Text weight="semibold" color={getQtyColor(row)} isNumeric>
              {formatNumber(qty)}
            </Text>
            {isLow ? <StatusBadge label={t('list.low')} tone="warning" isDense /> : null}
          </Column>
          <Text weight="semibold" align="right" isNumeric style={styles.sales}>
            {soldText}
          </Text>
        </Row>
      }
      isSelected={isSelected}
      onPress={() => onPress(product.id)}
      style={styles.row}
    />
  );
});

/** The column titles above the rows. Pressing one sorts by it. */
export function ProductColumns({ sort, onSortChange }) {
  const { t } = useTranslation('products');

  return (
    <Row gap={0} style={styles.columns}>
      <Text variant="caption" weight="medium" color="textSecondary" style={styles.fill}>
        {t('list.columns.product')}
      </Text>
      {COLUMN_SORTS.map(columnSort => {
        const isSorted = columnSort === sort;
        return (
          <Pressable
            key={columnSort}
            role="button"
            aria-selected={isSorted}
            hitSlop={{ top: spacing.md, bottom: spacing.lg }}
            onPress={() => onSortChange(columnSort)}
            style={({ pressed }) => [styles.column, styles[columnSort], pressed && styles.pressed]}
          >
            <Text
              variant="caption"
              weight={isSorted ? 'semibold' : 'medium'}
              color={isSorted ? 'primaryText' : 'textSecondary'}
            >
              {t(`list.columns.${columnSort}`)}
            </Text>
            {isSorted ? <Icon name="arrow-down" size={12} color="primaryText" /> : null}
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  stock: { minWidth: 44 },
  sales: { minWidth: 72 },
  columns: { paddingLeft: spacing.md, paddingRight: spacing.lg },
  column: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  pressed: { opacity: 0.6 },
  fill: { flex: 1 },
});
