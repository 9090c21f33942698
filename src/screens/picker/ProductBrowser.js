import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState, SearchBar } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing, useLayout } from '../../theme';
import { addDays } from '../../utils/dates';
import { CatalogPlaceholder } from './CatalogPlaceholder';
import { CategoryChips } from './CategoryChips';
import { PickerTile } from './PickerTile';
import { ProductGrid } from './ProductGrid';

const NEW_PRODUCT_DAY_COUNT = 3;

/**
 * The searchable photo grid of a ProductPicker. `renderHeader(searchBar)` replaces the search row;
 * its argument is null when there is nothing to search. `fixedCategory` replaces the category chips.
 */
export const ProductBrowser = observer(function ProductBrowser({
  renderHeader,
  onPickProduct,
  onScan,
  fixedCategory,
  onAddProduct,
  bottomPadding,
  margin: customMargin,
}) {
  const { t } = useTranslation('picker');
  const { catalog, synchronize } = useStores();
  const { getToday } = useFormat();
  const layout = useLayout();
  const { refresh, isRefreshing } = useRefresh(synchronize);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);

  const products = catalog.searchProducts({ query, category: fixedCategory ?? category });
  const margin = customMargin ?? layout.margin;
  const isLoading = !catalog.isLoaded && !catalog.error && catalog.products.length === 0;
  const hasGrid = isLoading || catalog.products.length > 0;
  const newSinceDate = addDays(getToday(), -NEW_PRODUCT_DAY_COUNT);
  // In a catalogue that was just entered every product is new, so none is labelled.
  const hasOldProducts = catalog.products.at(-1)?.created_at < newSinceDate;
  const isNew = product => hasOldProducts && product.created_at >= newSinceDate;

  const submitSearch = text => {
    const match = catalog.findByBarcode(text);
    if (match) {
      onScan(match);
      setQuery('');
    } else if (text.trim() && products.length === 1) {
      onPickProduct(products[0]);
    } else if (products.length > 0) {
      Keyboard.dismiss();
    }
  };

  const searchBar = hasGrid ? (
    <SearchBar
      flex
      value={query}
      onChangeText={setQuery}
      onSubmit={submitSearch}
      onFocus={catalog.prepareSearch}
      placeholder={t('searchPlaceholder')}
      testID="product-search"
    />
  ) : null;

  return (
    <View style={styles.browser}>
      {renderHeader ? (
        renderHeader(searchBar)
      ) : (
        <View style={[styles.searchRow, { paddingHorizontal: margin }]}>{searchBar}</View>
      )}
      {hasGrid ? (
        <>
          <View style={styles.categories}>
            {fixedCategory ? null : (
              <CategoryChips category={category} onChange={setCategory} margin={margin} />
            )}
          </View>
          <ProductGrid
            products={products}
            renderTile={product => (
              <PickerTile product={product} isNew={isNew(product)} onPress={onPickProduct} />
            )}
            filterKey={`${category}/${query}`}
            isLoading={isLoading}
            empty={
              <EmptyState
                icon="magnify"
                title={t('noMatch.title')}
                message={t('noMatch.message')}
                actionLabel={t('newStyle')}
                actionIcon="plus"
                onAction={onAddProduct}
              />
            }
            margin={margin}
            bottomPadding={bottomPadding}
            onRefresh={refresh}
            isRefreshing={isRefreshing}
          />
        </>
      ) : (
        <CatalogPlaceholder onAddProduct={onAddProduct} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  browser: { flex: 1 },
  searchRow: { flexDirection: 'row', paddingTop: spacing.xs },
  categories: { paddingVertical: spacing.sm },
});
