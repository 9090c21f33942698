import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, Button, Inset, QuantitySheet, Screen, showToast } from '../../../components';
import { useStores } from '../../../context/StoresContext';
import { formatVariantName, joinDetails } from '../../../utils/text';
import { ProductPicker } from '../../picker';
import { getScopeName } from '../stocktakeText';
import { UnsavedCountBanners } from '../UnsavedCountBanners';
import { CountProgress } from './CountProgress';
import { RecountSheet } from './RecountSheet';
import { useCountEntry } from './useCountEntry';

/** The stock on record stays hidden here, so that members count what is on the shelf. */
export const CountView = observer(function CountView({ stocktake, counts }) {
  const { t } = useTranslation('stocktakes');
  const navigation = useNavigation();
  const { session, connection } = useStores();
  const entry = useCountEntry(counts);
  const { grid, recount } = entry;
  const isConnected = connection.isOnline && connection.isServerReachable;

  const scanVariant = ({ product, variant }) => {
    const name = joinDetails(product.name, formatVariantName(variant));
    if (stocktake.category && product.category !== stocktake.category) {
      showToast(t('count.outOfScope', { name, category: stocktake.category }), { tone: 'error' });
      return;
    }
    const counted = entry.scanVariant(product, variant);
    if (counted === undefined) {
      Keyboard.dismiss();
    } else {
      showToast(t('count.scanned', { name, counted }));
    }
  };

  const getCaption = ({ id }) =>
    id in grid.earlierQuantities
      ? t('count.earlier', { counted: grid.earlierQuantities[id] })
      : undefined;

  return (
    <Screen
      title={t('count.title')}
      subtitle={joinDetails(session.getStore(stocktake.store_id)?.name, getScopeName(stocktake))}
      isScrollable={false}
      isFullWidth
      toolbar={
        <Inset>
          <CountProgress stocktake={stocktake} counts={counts} />
          {isConnected ? null : (
            <Banner tone="inverse" icon="cloud-off-outline" message={t('count.offline')} />
          )}
          <UnsavedCountBanners stocktake={stocktake} counts={counts} />
        </Inset>
      }
      footer={
        <Button
          label={t('review.title')}
          onPress={() => navigation.navigate('StocktakeReview', { stocktakeId: stocktake.id })}
        />
      }
    >
      <ProductPicker
        quantities={counts.quantities}
        allowsBlank
        stockRule="hide"
        fixedCategory={stocktake.category}
        onPickProduct={entry.openGrid}
        onScan={scanVariant}
      />
      {grid ? (
        <QuantitySheet
          isVisible={grid.isVisible}
          onClose={entry.closeGrid}
          onModalHide={entry.askAboutGridRecounts}
          product={grid.product}
          quantities={grid.quantities}
          onChange={entry.changeGrid}
          getCaption={getCaption}
          allowsBlank
        />
      ) : null}
      {recount ? <RecountSheet recount={recount} onResolve={entry.resolveRecount} /> : null}
    </Screen>
  );
});
