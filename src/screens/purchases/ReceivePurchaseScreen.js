import { useTranslation } from 'react-i18next';

import { Banner, Button, LoadedScreen } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { usePurchase, useReceivePurchase } from '../../queries/purchases';
import { LineCountForm } from '../documentLines/LineCountForm';
import { CostOfferSheet } from './CostOfferSheet';
import { formatLinesCost, getOutstandingQty, toLineQuantities } from './purchaseLines';
import { useCostOffer } from './useCostOffer';

export function ReceivePurchaseScreen({ navigation, route }) {
  const { purchaseId } = route.params;
  const { t } = useTranslation('purchases');
  const { formatMoney } = useFormat();
  const query = usePurchase(purchaseId);
  const receipt = useReceivePurchase(purchaseId);
  const { askCostUpdate, sheetProps } = useCostOffer();

  const buildRequest = async lines => {
    const shouldUpdateCost = await askCostUpdate(lines);
    return shouldUpdateCost === null
      ? null
      : { lines: toLineQuantities(lines), update_cost: shouldUpdateCost };
  };

  return (
    <LoadedScreen query={query} title={t('receive.title')} backIcon="close">
      {purchase => (
        <>
          <LineCountForm
            title={t('receive.title')}
            subtitle={`${purchase.number} · ${purchase.supplier_name}`}
            lines={purchase.lines}
            getLimit={getOutstandingQty}
            startsFull
            mutation={receipt}
            buildRequest={buildRequest}
            getSubmitLabel={count => t('documentLines:receiveUnits', { count })}
            getAmount={lines => formatLinesCost(lines, formatMoney)}
            successMessage={t('documentLines:stockReceived')}
            renderHeader={() => <Banner message={t('receive.hint')} />}
            footer={
              <Button
                variant="text"
                isCompact
                label={t('receive.editOrder')}
                disabled={receipt.isRequestFrozen}
                onPress={() => navigation.navigate('PurchaseForm', { purchaseId })}
              />
            }
          />
          <CostOfferSheet {...sheetProps} />
        </>
      )}
    </LoadedScreen>
  );
}
