import { sumBy } from 'lodash';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

const CHARACTER_WIDTH = 9;

function LegendLabel({ segment, variant }) {
  return (
    <Row gap={6} style={styles.label}>
      <View style={[styles.marker, { backgroundColor: segment.color }]} />
      <Text variant={variant} color="textSecondary" numberOfLines={1} style={styles.label}>
        {segment.label}
      </Text>
    </Row>
  );
}

function ColumnsLegend({ segments }) {
  return (
    <Row justify="space-between" isWrapping>
      {segments.map(segment => (
        <Column key={segment.key} accessible gap={2}>
          <LegendLabel segment={segment} variant="caption" />
          <Text weight="semibold" isNumeric>
            {segment.formattedValue}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function GridLegend({ segments }) {
  return (
    <Row justify="space-between" isWrapping gap={spacing.md}>
      {segments.map(segment => (
        <Row key={segment.key} accessible justify="space-between" style={styles.gridEntry}>
          <LegendLabel segment={segment} variant="bodySmall" />
          <Text variant="bodySmall" weight="medium" isNumeric>
            {segment.formattedValue}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function RowsLegend({ segments, total }) {
  const valueLength = Math.max(...segments.map(segment => segment.formattedValue.length));
  const valueStyle = { minWidth: valueLength * CHARACTER_WIDTH };

  return segments.map(segment => (
    <Row key={segment.key} accessible gap={spacing.md}>
      <Column flex>
        <LegendLabel segment={segment} variant="body" />
      </Column>
      <Text variant="bodySmall" color="textSecondary" isNumeric>
        {`${total > 0 ? Math.round((100 * Math.max(segment.value, 0)) / total) : 0}%`}
      </Text>
      <Text weight="medium" align="right" isNumeric style={valueStyle}>
        {segment.formattedValue}
      </Text>
    </Row>
  ));
}

const LEGENDS = { columns: ColumnsLegend, grid: GridLegend, rows: RowsLegend };

// Longer values do not fit side by side on a phone, so each takes a row.
const MAX_COLUMN_VALUE_LENGTH = 11;

/** `segments` are `{key, label, value, formattedValue, color}`; only positive values are drawn. */
export function StackedBar({ segments, legend = 'columns', style }) {
  const { colors } = useTheme();
  const drawnSegments = segments.filter(segment => segment.value > 0);
  const total = sumBy(drawnSegments, 'value');
  const hasLongValue = segments.some(
    segment => segment.formattedValue.length > MAX_COLUMN_VALUE_LENGTH,
  );
  const Legend = hasLongValue ? RowsLegend : LEGENDS[legend];

  return (
    <Column gap={spacing.md} style={style}>
      <Row aria-hidden gap={2}>
        {drawnSegments.map(({ key, value, color }) => (
          <View
            key={key}
            style={[styles.segment, { flex: (100 * value) / total, backgroundColor: color }]}
          />
        ))}
        {total === 0 ? (
          <View style={[styles.segment, styles.track, { backgroundColor: colors.divider }]} />
        ) : null}
      </Row>
      <Legend segments={segments} total={total} />
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: 3, height: 10, borderRadius: 3 },
  track: { flex: 1 },
  marker: { width: 8, height: 8, borderRadius: 2 },
  label: { flexShrink: 1 },
  gridEntry: { minWidth: '46%', flexGrow: 1 },
});
