import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryState, Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useStocktake } from '../../queries/stocktakes';

/** Renders `children({stocktake, counts})` once both have loaded, and a state screen until then. */
export const StocktakeLoader = observer(function StocktakeLoader({ stocktakeId, children }) {
  const { t } = useTranslation('stocktakes');
  const stores = useStores();
  const query = useStocktake(stocktakeId);
  const stocktake = query.data;
  const counts = stocktake && stores.session.member && stores.counts.getCounts(stocktake);
  const skeleton = <ListSkeleton hasPhoto />;

  return counts?.isLoaded ? (
    children({ stocktake, counts })
  ) : (
    <Screen title={t('title')} isScrollable={false}>
      <QueryState query={query} skeleton={skeleton}>
        {skeleton}
      </QueryState>
    </Screen>
  );
});
