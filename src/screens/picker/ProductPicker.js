import { isNil } from 'lodash';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  countUnits,
  EmptyState,
  ErrorState,
  getActiveVariants,
  OfflineState,
  SearchBar,
  showToast,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useStableCallback } from '../../hooks/useStableCallback';
import { spacing, useLayout } from '../../theme';
import { addDays } from '../../utils/dates';
import { getErrorMessage, isOfflineError } from '../../utils/errors';
import { formatVariantName } from '../../utils/text';
import { CategoryChips } from './CategoryChips';
import { PickerTile } from './PickerTile';
import { ProductGrid } from './ProductGrid';
import { ProductQuantitySheet } from './ProductQuantitySheet';

const NEW_PRODUCT_DAY_COUNT = 3;

/** Returns the number on a product's tile, or undefined when none of it has been picked. */
function getPickedCount({ variants }, { quantities, allowsBlank }) {
  const isPicked = variants.some(({ id }) =>
    allowsBlank ? !isNil(quantities[id]) : quantities[id] > 0,
  );
  return isPicked ? countUnits(variants, quantities) : undefined;
}

const CatalogPlaceholder = observer(function CatalogPlaceholder({ onAddProduct }) {
  const { t } = useTranslation('picker');
  const stores = useStores();
  const { isLoaded, error } = stores.catalog;

  if (isLoaded) {
    return (
      <EmptyState
        title={t('empty.title')}
        message={t(onAddProduct ? 'empty.message' : 'empty.messageForClerk')}
        actionLabel={t('addStyle')}
        actionIcon="plus"
        onAction={onAddProduct}
      />
    );
  }
  return isOfflineError(error) ? (
    <OfflineState message={t('offlineMessage')} onRetry={stores.synchronize} />
  ) : (
    <ErrorState
      title={t('errorTitle')}
      message={getErrorMessage(error)}
      onRetry={stores.synchronize}
    />
  );
});

/**
 * Search, barcode entry, categories and the photo grid over the cached catalogue. A tile opens a
 * ProductQuantitySheet, which receives `sheetProps`; with `addsSingleVariant`, a product that has
 * one variant is added in one tap instead. `renderHeader(searchBar)` replaces the search row; its
 * argument is null when there is nothing to search. `ref.openProduct(product)` opens the sheet.
 */
export const ProductPicker = observer(function ProductPicker({
  ref,
  renderHeader,
  onAddProduct,
  addsSingleVariant,
  bottomPadding,
  margin: customMargin,
  ...sheetProps
}) {
  const { t } = useTranslation('picker');
  const stores = useStores();
  const { catalog } = stores;
  const { getToday } = useFormat();
  const layout = useLayout();
  const { refresh, isRefreshing } = useRefresh(stores.synchronize);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);
  const [openProduct, setOpenProduct] = useState(null);
  useImperativeHandle(ref, () => ({ openProduct: setOpenProduct }), []);

  // A computed value searches again only when the filter or the catalogue changes.
  const products = useMemo(
    () => computed(() => catalog.searchProducts({ query, category })),
    [catalog, query, category],
  ).get();

  const { quantities, onChange, getPrice, storeId, stockRule, getStockQty } = sheetProps;
  const margin = customMargin ?? layout.margin;
  const isLoading = !catalog.isLoaded && !catalog.error && catalog.products.length === 0;
  const hasGrid = isLoading || catalog.products.length > 0;
  const newSinceDate = addDays(getToday(), -NEW_PRODUCT_DAY_COUNT);
  // In a catalogue that was just entered every product is new, so none is labelled.
  const hasOldProducts = catalog.products.at(-1)?.created_at < newSinceDate;

  const addUnit = (product, variant) =>
    onChange({ [variant.id]: (quantities[variant.id] ?? 0) + 1 }, product);

  const pickProduct = useStableCallback(product => {
    const variants = getActiveVariants(product);
    Keyboard.dismiss();
    if (addsSingleVariant && variants.length === 1) {
      addUnit(product, variants[0]);
    } else {
      setOpenProduct(product);
    }
  });

  const submitSearch = text => {
    const match = catalog.findByBarcode(text);
    if (match) {
      addUnit(match.product, match.variant);
      setQuery('');
      const name = `${match.product.name} ${formatVariantName(match.variant)}`.trim();
      showToast(t('scanned', { name }));
    } else if (text.trim() && products.length === 1) {
      pickProduct(products[0]);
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
      placeholder={t('searchPlaceholder')}
      testID="product-search"
    />
  ) : null;

  const renderTile = product => (
    <PickerTile
      product={product}
      price={getPrice?.(product)}
      count={getPickedCount(product, sheetProps)}
      isNew={hasOldProducts && product.created_at >= newSinceDate}
      storeId={storeId}
      stockRule={stockRule}
      getStockQty={getStockQty}
      onPress={pickProduct}
    />
  );

  return (
    <View style={styles.picker}>
      {renderHeader ? (
        renderHeader(searchBar)
      ) : (
        <View style={[styles.searchRow, { paddingHorizontal: margin }]}>{searchBar}</View>
      )}
      {hasGrid ? (
        <>
          <View style={styles.categories}>
            <CategoryChips category={category} onChange={setCategory} margin={margin} />
          </View>
          <ProductGrid
            products={products}
            renderTile={renderTile}
            filterKey={`${category}/${query}`}
            isLoading={isLoading}
            empty={
              <EmptyState
                icon="magnify"
                title={t('noMatch.title')}
                message={t('noMatch.message')}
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
      <ProductQuantitySheet
        {...sheetProps}
        product={openProduct}
        onClose={() => setOpenProduct(null)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { flex: 1 },
  searchRow: { flexDirection: 'row', paddingTop: spacing.xs },
  categories: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
