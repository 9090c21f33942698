import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  Fab,
  Inset,
  ListDetail,
  ListSkeleton,
  QueryState,
  Screen,
  SearchBar,
} from '../../../components';
import { useStores } from '../../../context/StoresContext';
import { useHasRoute } from '../../../hooks/useHasRoute';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { TabHeader } from '../../../navigation/TabHeader';
import { useProductSales } from '../../../queries/products';
import { useLayout } from '../../../theme';
import { StockDetail } from '../stock/StockDetailScreen';
import { ProductFilterChips } from './ProductFilterChips';
import { ProductColumns, ProductRow } from './ProductRow';
import { ALL_FILTER } from './productRows';
import { SortButton } from './SortButton';
import { useProductRows } from './useProductRows';

/** Presents the device's copies of the catalogue and the stock as one query. */
function getCacheQuery({ catalog, stock, synchronize }) {
  const isLoaded = catalog.isLoaded && stock.isLoaded;
  return {
    data: isLoaded || undefined,
    isPending: !isLoaded,
    error: catalog.error ?? stock.error,
    refetch: synchronize,
  };
}

export const ProductsScreen = observer(function ProductsScreen({ navigation }) {
  const { t } = useTranslation('products');
  const stores = useStores();
  const { catalog, session } = stores;
  const { isWide } = useLayout();
  const canAdd = useHasRoute('ProductForm');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL_FILTER);
  const [sort, setSort] = useState('newest');
  const [selectedId, setSelectedId] = useState(null);

  const sales = useProductSales(session.storeId);
  const { rows, productCount, lowStockCount, archivedCount } = useProductRows({
    filter,
    query: useDeferredValue(query),
    sort,
    unitsSoldById: sales.data,
  });
  const { refresh, isRefreshing } = useRefresh(() =>
    Promise.all([stores.synchronize(), sales.refetch()]),
  );
  const hasProducts = productCount > 0;
  const detailId = isWide ? catalog.getProduct(selectedId)?.id ?? rows[0]?.id : undefined;

  const addProduct = () => navigation.navigate('ProductForm');
  const openProduct = useStableCallback(productId =>
    isWide ? setSelectedId(productId) : navigation.navigate('StockDetail', { productId }),
  );
  const openScannedProduct = () => {
    const match = catalog.findByBarcode(query);
    if (match) {
      setQuery('');
      openProduct(match.product.id);
    }
  };
  const showAllProducts = () => {
    setQuery('');
    setFilter(ALL_FILTER);
  };

  const toolbar = (
    <>
      <Inset>
        <SearchBar
          value={query}
          onChangeText={setQuery}
          onSubmit={openScannedProduct}
          placeholder={t('list.search', { count: catalog.products.length })}
        />
      </Inset>
      <ProductFilterChips
        filter={filter}
        onChange={setFilter}
        categories={catalog.categories}
        lowStockCount={lowStockCount}
        archivedCount={archivedCount}
      />
      {rows.length > 0 ? (
        <Inset>
          <ProductColumns sort={sort} onSortChange={setSort} />
        </Inset>
      ) : null}
    </>
  );

  const list = (
    <Screen
      isFullWidth
      isScrollable={false}
      header={
        <TabHeader>{hasProducts ? <SortButton sort={sort} onChange={setSort} /> : null}</TabHeader>
      }
      toolbar={hasProducts ? toolbar : null}
      fab={canAdd && hasProducts ? <Fab label={t('addProduct')} onPress={addProduct} /> : null}
    >
      <QueryState
        query={getCacheQuery(stores)}
        skeleton={<ListSkeleton hasPhoto />}
        errorTitle={t('list.loadFailed')}
        isEmpty={!hasProducts}
        empty={
          <EmptyState
            title={t('list.empty.title')}
            message={t(canAdd ? 'list.empty.message' : 'list.empty.clerkMessage')}
            actionLabel={canAdd ? t('addProduct') : undefined}
            actionIcon="plus"
            onAction={addProduct}
          />
        }
      >
        <CardList
          // Another order or filter starts from the top.
          key={`${sort}/${filter.kind}/${filter.category}`}
          data={rows}
          extraData={[detailId, sales.data]}
          renderItem={({ item }) => (
            <ProductRow
              row={item}
              unitsSold={sales.data && (sales.data[item.id] ?? 0)}
              isSelected={item.id === detailId}
              onPress={openProduct}
            />
          )}
          empty={
            <EmptyState
              icon="magnify"
              title={t('list.noMatches.title')}
              message={t('list.noMatches.message')}
              actionLabel={t('list.noMatches.action')}
              onAction={showAllProducts}
            />
          }
          onRefresh={refresh}
          isRefreshing={isRefreshing}
          hasFab={canAdd}
        />
      </QueryState>
    </Screen>
  );

  if (!hasProducts) {
    return list;
  }
  return (
    <ListDetail
      list={list}
      detail={detailId && <StockDetail key={detailId} productId={detailId} />}
      placeholder={t('list.placeholder')}
    />
  );
});
