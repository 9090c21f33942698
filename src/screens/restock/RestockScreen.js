import { sumBy, xor } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  Button,
  CardList,
  CheckRow,
  EmptyState,
  ListSkeleton,
  ProductPhoto,
  QueryState,
  Screen,
  StatusBadge,
  Text,
} from '../../components';
import { useStores } from '../../context/StoresContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRestockSuggestions } from '../../queries/restock';
import { joinDetails } from '../../utils/text';
import { RestockTable } from './RestockTable';
import { buildPurchaseParams, getSuggestedQty } from './suggestions';

const RestockRow = observer(function RestockRow({ suggestion, isChecked, onToggle }) {
  const { t } = useTranslation('restock');
  const product = useStores().catalog.getProduct(suggestion.product_id);
  const suggestedQty = getSuggestedQty(suggestion);

  return (
    <>
      <CheckRow
        isChecked={isChecked}
        disabled={suggestedQty === 0}
        leading={<ProductPhoto path={product?.thumbnail_paths[0]} size={44} />}
        title={suggestion.product_name}
        subtitle={
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {joinDetails(suggestion.product_code, suggestion.last_supplier_name)}
          </Text>
        }
        value={suggestedQty > 0 ? t('common:pieceCount', { count: suggestedQty }) : undefined}
        trailing={
          suggestedQty === 0 && (
            <StatusBadge tone="primary" icon="truck-outline" label={t('covered')} />
          )
        }
        onPress={onToggle}
      />
      <RestockTable key={suggestion.product_id} variants={suggestion.variants} />
    </>
  );
});

export const RestockScreen = observer(function RestockScreen({ navigation }) {
  const { t } = useTranslation('restock');
  const { store } = useStores().session;
  const openTab = useOpenTab();
  const query = useRestockSuggestions(store.id);
  const [checkedIds, setCheckedIds] = useState([]);
  const orderable = query.items.filter(suggestion => getSuggestedQty(suggestion) > 0);
  const checked = orderable.filter(suggestion => checkedIds.includes(suggestion.product_id));
  const areAllChecked = checked.length === orderable.length;
  const unitCount = sumBy(checked, getSuggestedQty);

  const toggleAll = () =>
    setCheckedIds(areAllChecked ? [] : orderable.map(suggestion => suggestion.product_id));

  const renderItem = ({ item }) => (
    <RestockRow
      suggestion={item}
      isChecked={checked.includes(item)}
      onToggle={() => setCheckedIds(ids => xor(ids, [item.product_id]))}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={store.name}
      isScrollable={false}
      action={
        orderable.length > 0 && (
          <AppBarAction
            label={t(areAllChecked ? 'common:clear' : 'common:all')}
            onPress={toggleAll}
          />
        )
      }
      footer={
        orderable.length > 0 && (
          <Button
            label={
              checked.length > 0 ? t('createOrder', { count: checked.length }) : t('chooseStyles')
            }
            amount={unitCount > 0 ? t('common:pieceCount', { count: unitCount }) : undefined}
            disabled={checked.length === 0}
            onPress={() => navigation.navigate('PurchaseForm', buildPurchaseParams(checked))}
            testID="create-restock-order"
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<ListSkeleton hasPhoto />}
        isEmpty={query.items.length === 0}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            actionLabel={t('openProducts')}
            onAction={() => openTab('Products')}
          />
        }
      >
        <CardList
          pagedQuery={query}
          keyExtractor={suggestion => suggestion.product_id}
          renderItem={renderItem}
          extraData={checkedIds}
          header={
            <Text variant="bodySmall" color="textSecondary">
              {t('explanation')}
            </Text>
          }
        />
      </QueryState>
    </Screen>
  );
});
