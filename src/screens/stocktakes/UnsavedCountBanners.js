import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog, SummaryRow } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { formatVariantName, joinDetails } from '../../utils/text';

const MAX_LISTED_COUNT = 100;

/** Reports counts that the device could not store, or that the server refused. */
export const UnsavedCountBanners = observer(function UnsavedCountBanners({ stocktake, counts }) {
  const { t } = useTranslation('stocktakes');
  const { catalog } = useStores();
  const { formatNumber } = useFormat();
  const [isListVisible, setIsListVisible] = useState(false);
  const { rejectedCounts } = counts;
  const title = t('rejected.title', { count: rejectedCounts.length });

  const getItemName = variantId => {
    const match = catalog.getVariant(variantId);
    return match
      ? joinDetails(match.product.name, formatVariantName(match.variant))
      : t('rejected.deletedItem');
  };

  const discard = () => {
    setIsListVisible(false);
    counts.discardRejected();
  };

  return (
    <>
      {counts.hasStorageFailed ? (
        <Banner tone="error" message={t('errors:storage_failed')} />
      ) : null}
      {rejectedCounts.length > 0 ? (
        <>
          <Banner
            tone="error"
            message={title}
            actionLabel={t('rejected.view')}
            onAction={() => setIsListVisible(true)}
          />
          <ConfirmDialog
            isVisible={isListVisible}
            title={title}
            message={t(stocktake.status === 'counting' ? 'rejected.outOfScope' : 'rejected.closed')}
            confirmLabel={t('rejected.discard')}
            cancelLabel={t('common:close')}
            isDestructive
            onConfirm={discard}
            onCancel={() => setIsListVisible(false)}
          >
            {rejectedCounts.slice(0, MAX_LISTED_COUNT).map(({ id, counted }) => (
              <SummaryRow
                key={id}
                label={getItemName(id)}
                value={counted === null ? '–' : formatNumber(counted)}
              />
            ))}
          </ConfirmDialog>
        </>
      ) : null}
    </>
  );
});
