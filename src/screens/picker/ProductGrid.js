import { FlashList } from '@shopify/flash-list';
import { clamp, range } from 'lodash';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, useScreenInsets } from '../../components';
import { radii, spacing, useLayout } from '../../theme';

// FlashList lays out every item of `data`, so it receives a large catalogue a page at a time.
const PAGE_SIZE = 60;
const PHONE_COLUMN_COUNT = 3;
const SKELETON_ROW_COUNT = 4;
const KEEP_SCROLL_OFFSET = { disabled: true };

function getColumnCount({ isPhone, isWide }, gridWidth) {
  if (isPhone) {
    return PHONE_COLUMN_COUNT;
  }
  const hasLargeTiles = isWide && gridWidth > 500;
  const minColumnWidth = (hasLargeTiles ? 144 : 104) + spacing.md;
  return clamp(Math.floor(gridWidth / minColumnWidth), PHONE_COLUMN_COUNT, hasLargeTiles ? 8 : 5);
}

function GridSkeleton({ columnCount, cellStyle, style }) {
  return (
    <SkeletonGroup style={[styles.skeleton, style]}>
      {range(columnCount * SKELETON_ROW_COUNT).map(index => (
        <View
          key={index}
          style={[cellStyle, styles.skeletonCell, { width: `${100 / columnCount}%` }]}
        >
          <Skeleton height="auto" radius={radii.control} style={styles.skeletonPhoto} />
          <Skeleton width="75%" height={12} />
          <Skeleton width="45%" height={10} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The virtualized photo grid. It returns to the top when `filterKey` changes. */
export function ProductGrid({
  products,
  renderTile,
  filterKey,
  isLoading,
  empty,
  margin,
  bottomPadding = spacing.lg,
  onRefresh,
  isRefreshing,
}) {
  const layout = useLayout();
  const insets = useScreenInsets();
  const listRef = useRef(null);
  const [width, setWidth] = useState(layout.width);
  const [paging, setPaging] = useState({ filterKey, pageCount: 1 });
  const pageCount = paging.filterKey === filterKey ? paging.pageCount : 1;
  const loadedProducts = useMemo(
    () => products.slice(0, pageCount * PAGE_SIZE),
    [products, pageCount],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const gap = layout.isPhone ? spacing.sm : spacing.md;
  const paddingHorizontal = margin - gap / 2;
  const columnCount = getColumnCount(layout, width - 2 * paddingHorizontal);
  const cellStyle = { paddingHorizontal: gap / 2, paddingBottom: gap + spacing.xs };

  const renderContent = () => {
    if (isLoading) {
      return (
        <GridSkeleton
          columnCount={columnCount}
          cellStyle={cellStyle}
          style={{ paddingHorizontal }}
        />
      );
    }
    return (
      <FlashList
        key={columnCount}
        ref={listRef}
        data={loadedProducts}
        numColumns={columnCount}
        keyExtractor={product => product.id}
        renderItem={({ item }) => <View style={cellStyle}>{renderTile(item)}</View>}
        ListEmptyComponent={empty}
        onEndReached={() =>
          loadedProducts.length < products.length &&
          setPaging({ filterKey, pageCount: pageCount + 1 })
        }
        onEndReachedThreshold={1}
        onRefresh={onRefresh}
        refreshing={isRefreshing}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal, paddingBottom: bottomPadding + insets.bottom }}
      />
    );
  };

  return (
    <View style={styles.grid} onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingTop: 0 },
  skeletonCell: { gap: spacing.sm },
  skeletonPhoto: { aspectRatio: 1 },
});
