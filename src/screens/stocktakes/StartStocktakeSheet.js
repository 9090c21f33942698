import { countBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Icon, ListCard, ListItem, Sheet } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useStartStocktake } from '../../queries/stocktakes';
import { getErrorMessage } from '../../utils/errors';

// A category of undefined is all items, which overlaps every other scope.
const isOverlapping = (left, right) => left === undefined || right === undefined || left === right;

/** Calls `onStarted(stocktakeId)` after the sheet has closed. */
export const StartStocktakeSheet = observer(function StartStocktakeSheet({
  isVisible,
  openStocktakes,
  onClose,
  onStarted,
}) {
  const { t } = useTranslation('stocktakes');
  const { session, catalog } = useStores();
  const start = useStartStocktake();
  const [pickedCategory, setPickedCategory] = useState(undefined);

  const productCounts = countBy(catalog.products, 'category');
  // The stocktake that this sheet has just started must not disable its own option while it closes.
  const otherStocktakes = openStocktakes.filter(({ id }) => id !== start.data?.id);
  const options = [undefined, ...catalog.categories].map(category => ({
    category,
    productCount: category ? productCounts[category] : catalog.products.length,
    overlap: otherStocktakes.find(stocktake => isOverlapping(stocktake.category, category)),
  }));
  const freeOptions = options.filter(option => !option.overlap);
  const selected =
    freeOptions.find(({ category }) => category === pickedCategory) ?? freeOptions[0];
  const errorMessage =
    start.error?.code === 'invalid_state' ? t('start.overlap') : getErrorMessage(start.error);

  const submit = () =>
    start.mutate(
      { store_id: session.storeId, category: selected?.category },
      { onSuccess: onClose },
    );

  const finish = () => {
    if (start.data) {
      onStarted(start.data.id);
    }
    start.reset();
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onModalHide={finish}
      title={t('start.title')}
      subtitle={t('start.subtitle')}
      footer={
        <>
          {start.error ? <Banner tone="error" message={errorMessage} /> : null}
          <Button
            label={t('start.submit')}
            onPress={submit}
            isLoading={start.isPending}
            disabled={!selected && !start.isRequestFrozen}
          />
        </>
      }
    >
      <ListCard>
        {options.map(option => (
          <ListItem
            key={option.category ?? ''}
            role="radio"
            aria-checked={option === selected}
            title={option.category ?? t('allItems')}
            subtitle={
              option.overlap
                ? t('start.inProgress', { number: option.overlap.number })
                : t('common:styleCount', { count: option.productCount })
            }
            trailing={
              option.overlap ? null : (
                <Icon
                  name={option === selected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={option === selected ? 'primaryText' : 'textSecondary'}
                />
              )
            }
            isSelected={option === selected}
            disabled={Boolean(option.overlap) || start.isRequestFrozen}
            onPress={() => setPickedCategory(option.category)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
});
