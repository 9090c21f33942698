import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, isLongAmount, ProductPhoto, Row, StatusBadge, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { spacing } from '../../../theme';

const CHARACTER_WIDTH = 9.5;
const MIN_CELL_LENGTH = 4;

/** Returns one width that holds any size and quantity of `rows`, so that the cells form columns. */
function getCellWidth(rows) {
  const lengths = rows.flatMap(row => row.cells.map(cell => `${cell.size}×${cell.qty}`.length));
  return Math.max(MIN_CELL_LENGTH, ...lengths) * CHARACTER_WIDTH + spacing.xs;
}

function ColorRow({ row, cellWidth }) {
  return (
    <Row align="flex-start" gap={spacing.xs}>
      {row.color ? (
        <Text variant="bodySmall" color="textSecondary" style={styles.color}>
          {row.color}
        </Text>
      ) : null}
      <Row flex isWrapping gap={0}>
        {row.cells
          .filter(cell => cell.qty > 0)
          .map(cell => (
            <Text
              key={cell.size}
              variant="bodySmall"
              color="textSecondary"
              style={{ minWidth: cellWidth }}
            >
              {cell.size}
              <Text variant="bodySmall" weight="semibold">{`×${cell.qty}`}</Text>
            </Text>
          ))}
      </Row>
    </Row>
  );
}

/** One item of `groupOrderLines`. */
export const OrderProductRow = observer(function OrderProductRow({ group }) {
  const { t } = useTranslation('orders');
  const { formatMoney, formatNumber } = useFormat();
  const product = useStores().catalog.getProduct(group.productId);
  const hasOptions = group.lines.some(line => line.color || line.size);
  const amount = formatMoney(group.amount);
  const isAmountLong = isLongAmount(amount);
  const amountText = (
    <Text weight="semibold" isNumeric>
      {amount}
    </Text>
  );
  const cellWidth = getCellWidth(group.rows);

  return (
    <Row align="flex-start" gap={spacing.md} style={styles.row}>
      <ProductPhoto path={product?.thumbnail_paths[0]} size={44} />
      <Column flex gap={2}>
        <Row align="flex-start">
          <Text weight="semibold" style={styles.name}>
            {group.name}
          </Text>
          {isAmountLong ? null : amountText}
        </Row>
        <Row justify="space-between">
          <Text variant="bodySmall" color="textSecondary" style={styles.name}>
            {`${group.code} · ${formatNumber(group.qty)} × ${formatMoney(group.unitPrice)}`}
          </Text>
          {group.isReturn ? (
            <StatusBadge isDense tone="warning" label={t('status.returned')} />
          ) : null}
        </Row>
        {isAmountLong ? amountText : null}
        {hasOptions
          ? group.rows.map(row => <ColorRow key={row.color} row={row} cellWidth={cellWidth} />)
          : null}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  name: { flex: 1 },
  color: { width: 56 },
});
