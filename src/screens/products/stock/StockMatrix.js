import { groupBy, max, sumBy, uniq } from 'lodash';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { ColorSwatch, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { makeStyles, radii, spacing } from '../../../theme';
import { formatVariantName } from '../../../utils/text';

const TEXT_COLORS = { normal: 'text', low: 'warning', soldOut: 'error' };
const CELL_HIT_SLOP = 2;
const DIGIT_WIDTH = 10;
const MIN_COLUMN_WIDTH = 32;

/** Rows are laid out apart, so a column's width has to be set from its longest text. */
function getColumnWidth(texts, fontScale) {
  const digitCount = max(texts.map(text => text.length));
  return max([MIN_COLUMN_WIDTH, digitCount * DIGIT_WIDTH + spacing.xs]) * fontScale;
}

function getStockStatus(variant, qty) {
  if (qty <= 0) {
    return 'soldOut';
  }
  return qty <= variant.reorder_point ? 'low' : 'normal';
}

function StockCell({ variant, qty, isSelected, onPress, style }) {
  const { t } = useTranslation('products');
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const status = getStockStatus(variant, qty);

  return (
    <Pressable
      role="button"
      aria-label={t(`stock.cellLabels.${status}`, { name: formatVariantName(variant), qty }).trim()}
      aria-selected={isSelected}
      hitSlop={CELL_HIT_SLOP}
      onPress={() => onPress(variant.id)}
      style={({ pressed }) => [
        style,
        styles.cell,
        styles[status],
        (isSelected || pressed) && styles.selected,
      ]}
    >
      <Text weight="semibold" color={TEXT_COLORS[status]} isNumeric numberOfLines={1}>
        {formatNumber(qty)}
      </Text>
    </Pressable>
  );
}

function Caption({ align = 'center', ...textProps }) {
  return (
    <Text variant="bodySmall" weight="medium" color="textSecondary" align={align} {...textProps} />
  );
}

function Legend({ variants }) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const reorderPoints = uniq(variants.map(variant => variant.reorder_point));
  const lowLabel = t('stock.legend.low');
  const labels = {
    ...(reorderPoints.some(Boolean) && {
      low: reorderPoints.length === 1 ? `${lowLabel} (${reorderPoints[0]})` : lowLabel,
    }),
    soldOut: t('stock.legend.soldOut'),
  };

  return (
    <Row isWrapping gap={spacing.lg} style={styles.legend}>
      {Object.entries(labels).map(([status, label]) => (
        <Row key={status} gap={6}>
          <View style={[styles.key, styles[status], styles[`${status}Key`]]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** Colours × sizes with totals. `product` comes from `selectStockedVariants`. */
export function StockMatrix({ product, getQty, selectedVariantId, onVariantPress }) {
  const { t } = useTranslation('products');
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const { colors, sizes, variants } = product;
  const variantsByColor = groupBy(variants, 'color');
  const variantsBySize = groupBy(variants, 'size');
  const hasColors = colors.some(Boolean);
  const hasRowTotals = sizes.length > 1;
  const formatTotal = group => formatNumber(sumBy(group, variant => getQty(variant.id)));
  const { fontScale } = useWindowDimensions();
  const columnTexts = [
    ...variants.map(variant => formatNumber(getQty(variant.id))),
    ...sizes.map(size => formatTotal(variantsBySize[size])),
  ];
  const columnStyle = [styles.column, { width: getColumnWidth(columnTexts, fontScale) }];
  const totalStyle = [styles.total, { width: getColumnWidth([formatTotal(variants)], fontScale) }];

  const renderCell = (color, size) => {
    const variant = variantsByColor[color]?.find(candidate => candidate.size === size);
    return variant ? (
      <StockCell
        key={size}
        variant={variant}
        qty={getQty(variant.id)}
        isSelected={variant.id === selectedVariantId}
        onPress={onVariantPress}
        style={columnStyle}
      />
    ) : (
      <View key={size} style={columnStyle} />
    );
  };

  return (
    <Column gap={spacing.sm}>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View style={styles.table}>
          <View style={styles.row}>
            {hasColors ? <View style={styles.label} /> : null}
            {sizes.map(size => (
              <Caption key={size} numberOfLines={2} style={columnStyle}>
                {size || t('common:pieces')}
              </Caption>
            ))}
            {hasRowTotals ? <Caption style={totalStyle}>{t('common:pieces')}</Caption> : null}
          </View>
          {colors.map(color => (
            <View key={color} style={styles.row}>
              {hasColors ? (
                <Row gap={6} style={styles.label}>
                  <ColorSwatch name={color} size={14} />
                  <Text variant="bodySmall" weight="medium" numberOfLines={2} style={styles.fill}>
                    {color}
                  </Text>
                </Row>
              ) : null}
              {sizes.map(size => renderCell(color, size))}
              {hasRowTotals ? (
                <Text weight="semibold" isNumeric style={totalStyle}>
                  {formatTotal(variantsByColor[color])}
                </Text>
              ) : null}
            </View>
          ))}
          {colors.length > 1 ? (
            <View style={styles.row}>
              <Caption align="left" style={styles.label}>
                {t('common:all')}
              </Caption>
              {sizes.map(size => (
                <Caption key={size} isNumeric style={columnStyle}>
                  {formatTotal(variantsBySize[size])}
                </Caption>
              ))}
              {hasRowTotals ? (
                <Text weight="bold" isNumeric style={totalStyle}>
                  {formatTotal(variants)}
                </Text>
              ) : null}
            </View>
          ) : null}
        </View>
      </ScrollView>
      <Legend variants={variants} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  table: { flexGrow: 1, gap: spacing.xs },
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { width: 72 },
  column: { flexGrow: 1 },
  total: { textAlign: 'right' },
  fill: { flex: 1 },
  cell: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail,
  },
  normal: { backgroundColor: colors.surfaceMuted },
  low: { backgroundColor: colors.warningContainer },
  soldOut: { backgroundColor: colors.errorContainer },
  selected: { borderColor: colors.accent },
  legend: { rowGap: spacing.xs },
  key: { width: 12, height: 12, borderWidth: 1, borderRadius: 4 },
  lowKey: { borderColor: colors.warning },
  soldOutKey: { borderColor: colors.error },
}));
