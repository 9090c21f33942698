import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction, Button, Row, Screen } from '../../../components';
import { useStores } from '../../../context/StoresContext';
import { useRouteNames } from '../../../hooks/useHasRoute';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStockHistory } from '../../../queries/stock';
import { formatVariantName, joinDetails } from '../../../utils/text';
import { CachedProduct } from '../CachedProduct';
import { HistoryList } from './HistoryList';
import { ProductSummary } from './ProductSummary';
import { StockCard } from './StockCard';
import { useStoreStock } from './useStoreStock';

const LoadedStockDetail = observer(function LoadedStockDetail({ product }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const routeNames = useRouteNames();
  const { session, synchronize } = useStores();
  const [selectedStoreId, setSelectedStoreId] = useState(null);
  const [variantId, setVariantId] = useState();

  const { stores, refetch } = useStoreStock(product);
  const findStore = storeId => stores.find(candidate => candidate.id === storeId);
  const store = findStore(selectedStoreId) ?? findStore(session.storeId);
  const variant = product.variants.find(candidate => candidate.id === variantId);
  const history = useStockHistory(product.id, store.id, variant?.id);
  const { refresh, isRefreshing } = useRefresh(() =>
    Promise.all([synchronize(), refetch(), history.refetch()]),
  );

  const openRoute = (name, params) =>
    navigation.navigate(name, { productId: product.id, ...params });
  const canTransfer = routeNames.has('TransferForm') && session.stores.length > 1;
  const canRestock = routeNames.has('PurchaseForm');

  const header = (
    <>
      <ProductSummary product={product} stores={stores} />
      <StockCard
        product={product}
        stores={stores}
        store={store}
        onStoreChange={setSelectedStoreId}
        selectedVariantId={variantId}
        onVariantPress={pressedId => setVariantId(pressedId === variantId ? undefined : pressedId)}
      />
      <Row>
        {routeNames.has('StockAdjustment') ? (
          <Button
            flex
            isCompact
            variant="outlined"
            icon="plus-minus-variant"
            label={t('adjustment.title')}
            onPress={() => openRoute('StockAdjustment', { storeId: store.id })}
          />
        ) : null}
        <Button
          flex
          isCompact
          variant="outlined"
          icon="barcode"
          label={t('labels.title')}
          onPress={() => openRoute('Labels')}
        />
      </Row>
    </>
  );

  const footer = (
    <Row>
      {canTransfer ? (
        <Button
          flex
          variant="tonal"
          icon="swap-horizontal"
          label={t('stock.transfer')}
          onPress={() => openRoute('TransferForm')}
        />
      ) : null}
      {canRestock ? (
        <Button
          flex
          icon="truck-outline"
          label={t('stock.restock')}
          onPress={() => openRoute('PurchaseForm')}
        />
      ) : null}
    </Row>
  );

  return (
    <Screen
      title={t('stock.title')}
      action={
        routeNames.has('ProductForm') ? (
          <AppBarAction label={t('common:edit')} onPress={() => openRoute('ProductForm')} />
        ) : null
      }
      footer={(canTransfer || canRestock) && !product.archived ? footer : null}
      isScrollable={false}
    >
      <HistoryList
        header={header}
        title={joinDetails(t('history.title'), variant && formatVariantName(variant))}
        history={history}
        product={product}
        onRefresh={refresh}
        isRefreshing={isRefreshing}
      />
    </Screen>
  );
});

/** Also the detail pane of the Products tab. */
export function StockDetail({ productId }) {
  const { t } = useTranslation('products');
  return (
    <CachedProduct productId={productId} title={t('stock.title')}>
      {product => <LoadedStockDetail product={product} />}
    </CachedProduct>
  );
}

export function StockDetailScreen({ route }) {
  return <StockDetail key={route.params.productId} productId={route.params.productId} />;
}
