import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, Text, Touchable } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';
import { ProductThumbnail } from '../products/ProductThumbnail';

/** A ranked product whose bar is its share of `topUnitCount`. */
export function BestSellerRow({ item, rank, topUnitCount, onPress, style }) {
  const { t } = useTranslation('common');
  const { formatMoney } = useFormat();

  return (
    <Touchable style={[styles.row, style]} onPress={onPress}>
      <Row gap={spacing.md}>
        <Text variant="bodySmall" weight="medium" color="textSecondary" style={styles.rank}>
          {rank}
        </Text>
        <ProductThumbnail productId={item.product_id} />
        <Column flex gap={6}>
          <Text weight="medium" numberOfLines={1}>
            {item.name}
          </Text>
          <ProgressBar progress={item.units_sold / topUnitCount} height={4} />
        </Column>
        <Column align="flex-end" style={styles.figures}>
          <Text weight="semibold" isNumeric>
            {t('pieceCount', { count: item.units_sold })}
          </Text>
          <Text variant="caption" color="textSecondary" isNumeric>
            {formatMoney(item.revenue)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 5 },
  rank: { minWidth: 12 },
  figures: { minWidth: 68 },
});
