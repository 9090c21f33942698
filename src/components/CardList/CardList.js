import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { makeStyles, radii, sizes, spacing, useLayout } from '../../theme';
import { renderFormScrollView } from '../FormScrollView/FormScrollView';
import { useScreenInsets } from '../Screen/useScreenInsets';
import { SectionHeader } from '../SectionHeader/SectionHeader';

const getItemId = item => item.id;

// By default FlashList holds the scroll position when rows are prepended, hiding a new first row.
const KEEP_SCROLL_OFFSET = { disabled: true };

function flattenSections(sections) {
  return sections.flatMap(section => {
    const itemRows = section.data.map((item, index) => ({
      type: 'item',
      section,
      item,
      index,
      isLast: index === section.data.length - 1,
    }));
    return section.title && itemRows.length > 0
      ? [{ type: 'header', section }, ...itemRows]
      : itemRows;
  });
}

/**
 * A virtualized list whose rows share one card per section. Takes `data`, or `sections` of
 * `{key, title, trailing, data}`. `pagedQuery`, from `usePagedQuery`, loads more rows at the end, and
 * supplies the defaults of `data`, `onRefresh` and `isRefreshing`.
 */
export function CardList({
  pagedQuery,
  data = pagedQuery?.items,
  sections,
  renderItem,
  keyExtractor = getItemId,
  header,
  footer,
  empty,
  onRefresh = pagedQuery?.refresh,
  isRefreshing = pagedQuery?.isRefreshing ?? false,
  hasFab,
  extraData,
  testID,
}) {
  const styles = useStyles();
  const { margin, gap } = useLayout();
  const insets = useScreenInsets();
  const rows = useMemo(() => flattenSections(sections ?? [{ data: data ?? [] }]), [sections, data]);

  const renderRow = ({ item: row, index: rowIndex }) => {
    if (row.type === 'header') {
      const { title, trailing } = row.section;
      return (
        <View style={[styles.sectionHeader, rowIndex > 0 && { paddingTop: gap }]}>
          <SectionHeader title={title} trailing={trailing} />
        </View>
      );
    }
    return (
      <View style={[styles.row, row.index === 0 && styles.firstRow, row.isLast && styles.lastRow]}>
        {renderItem({ item: row.item, index: row.index, section: row.section })}
      </View>
    );
  };

  const getRowKey = row => {
    const sectionKey = row.section.key ?? row.section.title ?? '';
    return row.type === 'header'
      ? sectionKey
      : `${sectionKey}/${keyExtractor(row.item, row.index)}`;
  };

  return (
    <FlashList
      testID={testID}
      data={rows}
      extraData={extraData}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={row => row.type}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      renderScrollComponent={renderFormScrollView}
      onRefresh={onRefresh}
      refreshing={onRefresh ? isRefreshing : undefined}
      onEndReached={pagedQuery?.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        header ? <View style={{ gap, paddingBottom: gap }}>{header}</View> : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View style={[styles.footer, { gap }]}>
          {pagedQuery?.isLoadingMore ? <ActivityIndicator /> : null}
          {footer}
        </View>
      }
      contentContainerStyle={{
        ...(rows.length === 0 && styles.emptyContent),
        paddingTop: spacing.xs,
        paddingHorizontal: margin,
        paddingBottom: (hasFab ? sizes.floatingClearance : spacing.xs) + insets.bottom,
      }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  emptyContent: { flexGrow: 1 },
  sectionHeader: { paddingBottom: spacing.md },
  // The divider is a top border: FlashList ignores a 1-point change in a recycled row's height, so
  // the next row can cover a bottom one.
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { paddingTop: spacing.md },
}));
