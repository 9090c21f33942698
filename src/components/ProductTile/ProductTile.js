import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '../../theme';
import { CountBadge } from '../Badge/CountBadge';
import { Row } from '../Layout/Layout';
import { ProductPhoto } from '../ProductPhoto/ProductPhoto';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

function StockLabel({ stockQty, isLowStock }) {
  const { t } = useTranslation('components');
  const isSoldOut = stockQty <= 0;
  const inStockColor = isLowStock ? 'warning' : 'textSecondary';

  return (
    <Text
      variant="caption"
      weight={isSoldOut || isLowStock ? 'semibold' : 'regular'}
      color={isSoldOut ? 'error' : inStockColor}
      numberOfLines={1}
    >
      {isSoldOut ? t('stock.soldOut') : t('stock.left', { count: stockQty })}
    </Text>
  );
}

/**
 * A product in the photo grid. `count` is the number of its units already picked. The tile is
 * memoized, so `onPress(product)` must keep its identity between renders.
 */
export const ProductTile = memo(function ProductTile({
  product,
  price,
  stockQty,
  isLowStock,
  isNew,
  count,
  onPress,
}) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const isPicked = count !== undefined;

  return (
    <Touchable
      onPress={() => onPress(product)}
      aria-selected={isPicked}
      testID={`tile-${product.code}`}
    >
      <View style={[styles.photoFrame, isPicked && styles.pickedFrame]}>
        <ProductPhoto path={product.thumbnail_paths?.[0]} radius={isPicked ? 8 : radii.control} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="semibold" numberOfLines={1}>
          {product.name}
        </Text>
        <Text variant="micro" weight="regular" color="textSecondary" numberOfLines={1}>
          {product.code}
        </Text>
        <Row justify="space-between" align="baseline" isWrapping gap={0} style={styles.figures}>
          {price ? (
            <Text variant="bodySmall" weight="medium" isNumeric style={styles.price}>
              {price}
            </Text>
          ) : null}
          {stockQty === undefined ? null : (
            <StockLabel stockQty={stockQty} isLowStock={isLowStock} />
          )}
        </Row>
      </View>
      {isNew ? (
        <View style={styles.newLabel}>
          <Text variant="micro" weight="semibold" color="onPhotoLabel">
            {t('product.new')}
          </Text>
        </View>
      ) : null}
      {isPicked ? <CountBadge count={count} style={styles.count} /> : null}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  photoFrame: { borderRadius: radii.control },
  pickedFrame: { padding: 2, borderWidth: 2, borderColor: colors.accent },
  texts: { paddingTop: 5, paddingHorizontal: 2 },
  figures: { marginTop: 1 },
  price: { marginRight: spacing.xs },
  newLabel: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.photoLabel,
  },
  count: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
