import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Chip, ChipRow, EmptyState, ListItem, Screen } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useSlowStock } from '../../queries/reports';
import { ProductThumbnail } from '../products/ProductThumbnail';
import { ReportState } from './ReportState';
import { useScopeName } from './useScopeName';

const DAY_COUNTS = [7, 14, 30, 60, 90, 180];

export function SlowStockScreen({ route, navigation }) {
  const { storeId } = route.params;
  const { t } = useTranslation('reports');
  const { formatDate, formatMoney } = useFormat();
  const [dayCount, setDayCount] = useState(30);
  const query = useSlowStock({ storeId, dayCount });

  const renderProduct = ({ item }) => (
    <ListItem
      leading={<ProductThumbnail productId={item.product_id} />}
      title={item.name}
      subtitle={
        item.last_sold_at
          ? t('slowStock.lastSold', { date: formatDate(item.last_sold_at) })
          : t('slowStock.neverSold')
      }
      value={t('common:pieceCount', { count: item.qty })}
      valueCaption={item.stock_value && formatMoney(item.stock_value)}
      onPress={() => navigation.navigate('StockDetail', { productId: item.product_id })}
    />
  );

  return (
    <Screen
      title={t('slowStock.title')}
      subtitle={t('slowStock.subtitle', { store: useScopeName(storeId), dayCount })}
      isScrollable={false}
      toolbar={
        <ChipRow>
          {DAY_COUNTS.map(option => (
            <Chip
              key={option}
              label={t('slowStock.days', { dayCount: option })}
              isSelected={option === dayCount}
              onPress={() => setDayCount(option)}
            />
          ))}
        </ChipRow>
      }
    >
      <ReportState
        query={query}
        isEmpty={query.items.length === 0}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('slowStock.emptyTitle')}
            message={t('slowStock.emptyMessage', { dayCount })}
          />
        }
      >
        <CardList
          pagedQuery={query}
          keyExtractor={item => item.product_id}
          renderItem={renderProduct}
        />
      </ReportState>
    </Screen>
  );
}
