import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ColorSwatch, Column, Row, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';
import { formatVariantName } from '../../utils/text';

const COLLAPSED_ROW_COUNT = 6;
const COLUMN_NAMES = ['stock', 'sold', 'coming', 'suggested'];

function NumberCell({ value, color, weight }) {
  return (
    <Text
      variant="bodySmall"
      color={color}
      weight={weight}
      align="right"
      isNumeric
      style={styles.cell}
    >
      {value}
    </Text>
  );
}

function VariantRow({ variant }) {
  const { t } = useTranslation('restock');
  const { formatNumber } = useFormat();
  const name = formatVariantName(variant);
  const comingQty = variant.qty_on_order + variant.qty_in_transit;
  const figures = {
    stock: variant.qty,
    sold: variant.units_sold,
    coming: comingQty,
    suggested: variant.suggested_qty,
  };

  return (
    <Row gap={0} accessible aria-label={t('rowLabel', { name, ...figures })}>
      <Row flex>
        <ColorSwatch name={variant.color} size={12} />
        <Text variant="bodySmall" numberOfLines={2} style={styles.name}>
          {name || t('oneSize')}
        </Text>
      </Row>
      <NumberCell
        value={formatNumber(variant.qty)}
        weight="semibold"
        color={variant.qty > 0 ? 'warning' : 'error'}
      />
      <NumberCell value={variant.units_sold || '–'} color="textSecondary" />
      <NumberCell value={comingQty || '–'} color="textSecondary" />
      <NumberCell value={variant.suggested_qty || '–'} weight="semibold" color="primaryText" />
    </Row>
  );
}

/** The figures of each low variant of one product. */
export function RestockTable({ variants }) {
  const { t } = useTranslation('restock');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownVariants = isExpanded ? variants : variants.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = variants.length - shownVariants.length;

  return (
    <Column gap={6} style={styles.table}>
      <Row gap={0} justify="flex-end" align="flex-end" aria-hidden>
        {COLUMN_NAMES.map(name => (
          <Text
            key={name}
            variant="caption"
            weight="medium"
            color="textSecondary"
            align="right"
            style={styles.cell}
          >
            {t(`column.${name}`)}
          </Text>
        ))}
      </Row>
      {shownVariants.map(variant => (
        <VariantRow key={variant.variant_id} variant={variant} />
      ))}
      {hiddenCount > 0 ? (
        <Button
          variant="text"
          isCompact
          label={t('showMore', { qty: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  name: { flexShrink: 1 },
  cell: { width: 53 },
});
