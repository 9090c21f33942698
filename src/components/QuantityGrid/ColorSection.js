import { chunk, isEqual, range } from 'lodash';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { ColorSwatch } from '../ColorSwatch/ColorSwatch';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { applySizeRuns } from './gridSections';
import { QuantityCell } from './QuantityCell';
import { SizeRunControl } from './SizeRunControl';

export const CELL_GAP = 6;
const MIN_COLUMN_COUNT = 3;
const NO_RUNS = { runCount: null, addedUnits: {}, skippedSizes: [] };

function ColorTitle({ color, unitCount }) {
  const { t } = useTranslation('components');

  return (
    <Row flex>
      <ColorSwatch name={color} />
      <Text weight="semibold" numberOfLines={1} style={styles.color}>
        {color || t('grid.sizes')}
      </Text>
      <Text color="textSecondary" isNumeric>
        {t('common:pieceCount', { count: unitCount })}
      </Text>
    </Row>
  );
}

function CellRows({ cells, maxColumnCount, onAdd, onFocus }) {
  // Ten sizes wrap as 5 + 5 rather than 6 + 4.
  const rowCount = Math.ceil(cells.length / maxColumnCount);
  const columnCount = Math.max(Math.ceil(cells.length / rowCount), MIN_COLUMN_COUNT);

  return chunk(cells, columnCount).map(rowCells => (
    <Row key={rowCells[0].id} gap={CELL_GAP} align="stretch">
      {range(columnCount).map(index => (
        <Column key={index} flex>
          {rowCells[index] ? (
            <QuantityCell {...rowCells[index]} onAdd={onAdd} onFocus={onFocus} />
          ) : null}
        </Column>
      ))}
    </Row>
  ));
}

/** One colour of a QuantityGrid. `cells` is null while the section is collapsed. */
export const ColorSection = memo(function ColorSection({
  color,
  cells,
  unitCount,
  hasHeader,
  hasSizeRuns,
  onChange,
  onExpand,
  ...rowProps
}) {
  const { t } = useTranslation('components');
  const [runs, setRuns] = useState(NO_RUNS);

  if (!cells) {
    return (
      <Pressable
        role="button"
        aria-expanded={false}
        onPress={() => onExpand(color)}
        style={styles.header}
      >
        <ColorTitle color={color} unitCount={unitCount} />
        <Icon name="chevron-down" size={22} color="textSecondary" />
      </Pressable>
    );
  }

  const changeRunCount = runCount => {
    const { changes, addedUnits, skippedSizes } = applySizeRuns(cells, runs.addedUnits, runCount);
    setRuns({ runCount, addedUnits, skippedSizes });
    onChange(changes);
  };

  return (
    <Column gap={CELL_GAP}>
      {hasHeader ? (
        <Row style={styles.header}>
          <ColorTitle color={color} unitCount={unitCount} />
          {hasSizeRuns && cells.length > 1 ? (
            <SizeRunControl color={color} runCount={runs.runCount} onChange={changeRunCount} />
          ) : null}
        </Row>
      ) : null}
      <CellRows cells={cells} {...rowProps} />
      {runs.skippedSizes.length > 0 ? (
        <Row gap={spacing.xs} aria-live="polite">
          <Icon name="alert-outline" size={16} color="warning" />
          <Text variant="caption" weight="medium" color="warning" style={styles.color}>
            {t('grid.skipped', { sizes: runs.skippedSizes.join(', ') })}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
},
isEqual);

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  color: { flexShrink: 1 },
});
