import { clamp, mapValues } from 'lodash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LINE_QTY } from '../../constants/limits';
import { useStableCallback } from '../../hooks/useStableCallback';
import { sizes, spacing, useLayout } from '../../theme';
import { formatVariantName, joinDetails } from '../../utils/text';
import { FormScrollView } from '../FormScrollView/FormScrollView';
import { Column, Divider, Row } from '../Layout/Layout';
import { Stepper } from '../Stepper/Stepper';
import { Text } from '../Text/Text';
import { CELL_GAP, ColorSection } from './ColorSection';
import { buildSections, countUnits, getActiveVariants } from './gridSections';

const MIN_CELL_WIDTH = 52;
// Past this many cells only one colour is expanded, so a 50 × 50 product mounts 50 cells.
const MAX_EXPANDED_CELL_COUNT = 150;

/**
 * The colour × size grid. `quantities` maps variant IDs to quantities, and `onChange` receives
 * the changed entries. Size runs stop at `getLimit(variant)`; taps and typing stop there only when
 * `isLimitStrict`. With `allowsBlank`, 0 is a value and null is blank; otherwise 0 is blank.
 * With `isScrollable`, `header` and the cells scroll above the pinned stepper.
 */
export function QuantityGrid({
  product,
  quantities,
  onChange,
  getLimit,
  isLimitStrict,
  getCaption,
  allowsBlank,
  hasSizeRuns = true,
  isScrollable,
  header,
}) {
  const { t } = useTranslation('components');
  const { width: windowWidth } = useLayout();
  const variants = useMemo(() => getActiveVariants(product), [product]);
  const sections = useMemo(() => buildSections(product, variants), [product, variants]);
  const [focusedId, setFocusedId] = useState(null);
  const [expandedColor, setExpandedColor] = useState(sections[0].color);
  const [width, setWidth] = useState(Math.min(windowWidth, sizes.dialogWidth) - 2 * spacing.lg);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const findVariant = id => variants.find(variant => variant.id === id);
  const getName = variant => formatVariantName(variant) || product.name || t('grid.quantity');
  const getQty = id => (allowsBlank ? quantities[id] ?? null : quantities[id] || null);
  const getMaxQty = variant =>
    clamp((isLimitStrict ? getLimit(variant) : undefined) ?? MAX_LINE_QTY, 0, MAX_LINE_QTY);

  const changeQuantities = useStableCallback(changes =>
    onChange(mapValues(changes, qty => qty && Math.min(qty, MAX_LINE_QTY))),
  );
  const addUnit = useStableCallback(id => {
    setFocusedId(id);
    changeQuantities({ [id]: Math.min((quantities[id] ?? 0) + 1, getMaxQty(findVariant(id))) });
  });

  const buildCell = variant => ({
    id: variant.id,
    label: variant.size || variant.color || t('grid.quantity'),
    name: getName(variant),
    qty: getQty(variant.id),
    limit: getLimit?.(variant),
    caption: getCaption?.(variant),
    isFocused: variant.id === focusedId,
  });

  const isExpanded = section =>
    variants.length <= MAX_EXPANDED_CELL_COUNT || section.color === expandedColor;
  const steppedVariant = findVariant(focusedId) ?? sections[0].variants[0];

  const grid = (
    <Column gap={spacing.sm} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {header}
      {sections.map(section => (
        <ColorSection
          key={section.color}
          color={section.color}
          cells={isExpanded(section) ? section.variants.map(buildCell) : null}
          unitCount={countUnits(section.variants, quantities)}
          maxColumnCount={Math.max(Math.floor((width + CELL_GAP) / (MIN_CELL_WIDTH + CELL_GAP)), 1)}
          hasHeader={section.hasSizes}
          hasSizeRuns={hasSizeRuns}
          onChange={changeQuantities}
          onAdd={addUnit}
          onFocus={setFocusedId}
          onExpand={setExpandedColor}
        />
      ))}
    </Column>
  );

  return (
    <View style={styles.grid}>
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={styles.scrollContent}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
        >
          {grid}
        </FormScrollView>
      ) : (
        grid
      )}
      {contentHeight > viewportHeight + spacing.xs ? <Divider style={styles.scrollEdge} /> : null}
      {steppedVariant ? (
        <Row style={[styles.stepperRow, isScrollable && styles.pinnedStepperRow]}>
          <Column flex>
            <Text weight="semibold" numberOfLines={1}>
              {joinDetails(steppedVariant.color, steppedVariant.size) || t('grid.quantity')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('grid.tapHint')}
            </Text>
          </Column>
          <Stepper
            label={t('grid.quantity')}
            value={allowsBlank ? getQty(steppedVariant.id) : quantities[steppedVariant.id] ?? 0}
            max={getMaxQty(steppedVariant)}
            allowsBlank={allowsBlank}
            onChange={qty => {
              setFocusedId(steppedVariant.id);
              changeQuantities({ [steppedVariant.id]: qty });
            }}
            testID="grid-quantity"
          />
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1 },
  scrollContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  scrollEdge: { marginBottom: -1 },
  stepperRow: { paddingTop: spacing.md },
  pinnedStepperRow: { padding: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
