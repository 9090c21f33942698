import { chunk } from 'lodash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '../../theme';
import { groupLinesByProduct } from '../../utils/sizeTables';
import { ColorSwatch } from '../ColorSwatch/ColorSwatch';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

const CELL_WIDTH = 40;
const MIN_CELL_WIDTH = 32;
const COLOR_WIDTH = 80;
const MIN_TOTAL_WIDTH = 28;
const DIGIT_WIDTH = 10;
const DEFAULT_TABLE_WIDTH = 324;

function buildTable(product, quantities) {
  const lines = product.variants
    .filter(variant => quantities[variant.id])
    .map(variant => ({ ...variant, product_id: 'product', qty: quantities[variant.id] }));
  return groupLinesByProduct(lines, { getProduct: () => product })[0];
}

function SizeCell({ cell, failingVariantIds }) {
  const styles = useStyles();
  const isFailing = cell.lines.some(line => failingVariantIds.includes(line.id));
  const filledColor = isFailing ? 'onError' : 'text';

  return (
    <View
      style={[
        styles.column,
        styles.cell,
        failingVariantIds.length > 0 && styles.cellOnError,
        isFailing && styles.failingCell,
      ]}
    >
      <Text
        variant="bodySmall"
        weight={cell.qty ? 'semibold' : 'regular'}
        color={cell.qty ? filledColor : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
      >
        {cell.qty || '–'}
      </Text>
    </View>
  );
}

/** The read-only colour × size table of a product's non-zero quantities. Sizes wrap in blocks. */
export function SizeTable({ product, quantities, failingVariantIds = [] }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const [width, setWidth] = useState(DEFAULT_TABLE_WIDTH);
  const table = buildTable(product, quantities);
  const hasColors = table?.rows.some(row => row.color);
  const hasSizes = table?.sizes.some(Boolean);
  if (!hasColors && !hasSizes) {
    return null;
  }

  const totalWidth = Math.max(MIN_TOTAL_WIDTH, String(table.qty).length * DIGIT_WIDTH);
  const totalStyle = [styles.total, { minWidth: totalWidth }];
  const cellsWidth = width - totalWidth - (hasColors ? COLOR_WIDTH : 0);
  const maxColumnCount = Math.max(Math.floor(cellsWidth / (MIN_CELL_WIDTH + spacing.xs)), 1);
  const columnCount = Math.ceil(
    table.sizes.length / Math.ceil(table.sizes.length / maxColumnCount),
  );
  const sizeBlocks = chunk(table.sizes, columnCount);
  const colorStyle = hasColors ? styles.color : styles.hidden;

  return (
    <Column gap={spacing.sm} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {sizeBlocks.map((blockSizes, blockIndex) => {
        const hasTotals = blockIndex === sizeBlocks.length - 1 && hasSizes;
        return (
          <Column key={blockSizes[0]} gap={spacing.xs}>
            {hasSizes ? (
              <Row gap={spacing.xs}>
                <View style={colorStyle} />
                {blockSizes.map(size => (
                  <Text
                    key={size}
                    variant="caption"
                    weight="medium"
                    color="textSecondary"
                    align="center"
                    numberOfLines={1}
                    style={styles.column}
                  >
                    {size}
                  </Text>
                ))}
                <Text variant="caption" weight="medium" color="textSecondary" style={totalStyle}>
                  {hasTotals ? t('pieces') : ''}
                </Text>
              </Row>
            ) : null}
            {table.rows.map(row => (
              <Row key={row.color} gap={spacing.xs}>
                <Row gap={6} style={colorStyle}>
                  <ColorSwatch name={row.color} size={12} />
                  <Text variant="bodySmall" numberOfLines={2} style={styles.colorName}>
                    {row.color}
                  </Text>
                </Row>
                {row.cells
                  .filter(cell => blockSizes.includes(cell.size))
                  .map(cell => (
                    <SizeCell key={cell.size} cell={cell} failingVariantIds={failingVariantIds} />
                  ))}
                <Text variant="bodySmall" weight="semibold" isNumeric style={totalStyle}>
                  {hasTotals ? row.qty : ''}
                </Text>
              </Row>
            ))}
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  color: { width: COLOR_WIDTH },
  colorName: { flexShrink: 1 },
  hidden: { display: 'none' },
  column: { width: CELL_WIDTH, flexShrink: 1 },
  cell: {
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  cellOnError: { backgroundColor: colors.surface },
  failingCell: { backgroundColor: colors.error },
  total: { flexGrow: 1, flexShrink: 0, textAlign: 'right' },
}));
