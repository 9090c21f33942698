import { partition } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CardList,
  EmptyState,
  Fab,
  ListDetail,
  QueryState,
  Screen,
} from '../../components';
import { useStores } from '../../context/StoresContext';
import { useStocktakes } from '../../queries/stocktakes';
import { useLayout } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { ReviewView } from './review/ReviewView';
import { StartStocktakeSheet } from './StartStocktakeSheet';
import { StocktakeLoader } from './StocktakeLoader';
import { StocktakeRow } from './StocktakeRow';

export const StocktakesScreen = observer(function StocktakesScreen({ navigation }) {
  const { t } = useTranslation('stocktakes');
  const { session, counts } = useStores();
  const { isWide } = useLayout();
  const query = useStocktakes(session.storeId);
  const [isStarting, setIsStarting] = useState(false);
  const [pickedId, setPickedId] = useState(null);

  const stocktakes = query.firstPage ? query.items : counts.listStocktakes(session.storeId);
  const [openStocktakes, closedStocktakes] = partition(stocktakes, { status: 'counting' });
  const selectedId = isWide ? pickedId ?? (openStocktakes[0] ?? stocktakes[0])?.id : undefined;
  const hasStocktakes = stocktakes.length > 0;

  const openDetail = stocktakeId => navigation.navigate('StocktakeDetail', { stocktakeId });

  const list = (
    <Screen
      title={t('title')}
      subtitle={session.store?.name}
      isScrollable={false}
      fab={hasStocktakes && <Fab label={t('start.title')} onPress={() => setIsStarting(true)} />}
    >
      {hasStocktakes ? (
        <CardList
          pagedQuery={query}
          sections={[
            { key: 'open', title: t('list.open'), data: openStocktakes },
            { key: 'closed', title: t('list.closed'), data: closedStocktakes },
          ]}
          header={
            query.error && (
              <Banner
                tone="inverse"
                icon="cloud-off-outline"
                message={openStocktakes.length > 0 ? t('list.stale') : getErrorMessage(query.error)}
              />
            )
          }
          renderItem={({ item }) => (
            <StocktakeRow
              stocktake={item}
              isSelected={item.id === selectedId}
              onPress={() => (isWide ? setPickedId(item.id) : openDetail(item.id))}
            />
          )}
          extraData={selectedId}
          hasFab
        />
      ) : (
        <QueryState query={query}>
          <EmptyState
            icon="clipboard-check-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t('start.title')}
            actionIcon="plus"
            onAction={() => setIsStarting(true)}
          />
        </QueryState>
      )}
      <StartStocktakeSheet
        isVisible={isStarting}
        openStocktakes={openStocktakes}
        onClose={() => setIsStarting(false)}
        onStarted={openDetail}
      />
    </Screen>
  );

  const detail = selectedId && (
    <StocktakeLoader key={selectedId} stocktakeId={selectedId}>
      {props => <ReviewView {...props} onKeepCounting={() => openDetail(selectedId)} />}
    </StocktakeLoader>
  );

  return (
    <ListDetail
      list={list}
      detail={detail}
      placeholder={t('list.placeholder')}
      placeholderIcon="clipboard-text-outline"
    />
  );
});
