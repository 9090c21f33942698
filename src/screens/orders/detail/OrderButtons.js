import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components';
import { useOpenTab } from '../../../hooks/useOpenTab';

// "Print" is the shortest label in every language, which leaves the others room on a small phone.
const WIDE_BUTTON_FLEX = 1.2;

const SecondaryButton = props =>
  props.onPress ? <Button variant="outlined" isCompact flex={WIDE_BUTTON_FLEX} {...props} /> : null;

/** `actions` is from `useOrderActions`, and `receipt` from `useReceipt`. */
export function OrderButtons({ actions, receipt, isNewSale }) {
  const { t } = useTranslation('orders');
  const openTab = useOpenTab();

  return (
    <>
      <Row>
        <SecondaryButton
          flex={1}
          icon="printer-outline"
          label={t('common:print')}
          onPress={receipt.printReceipt}
          isLoading={receipt.isBusy}
          testID="print-order"
        />
        <SecondaryButton
          icon="undo-variant"
          label={t('action.return')}
          onPress={actions.returnUnits}
          testID="return-order"
        />
        <SecondaryButton
          icon="cancel"
          label={t('action.void')}
          onPress={actions.voidOrder}
          isDestructive
          testID="void-order"
        />
      </Row>
      {isNewSale ? (
        <Button
          icon="plus"
          label={t('action.newSale')}
          onPress={() => openTab('Sell')}
          testID="new-sale"
        />
      ) : null}
      {!isNewSale && actions.addPayment ? (
        <Button
          icon="plus"
          label={t('action.addPayment')}
          onPress={actions.addPayment}
          testID="add-payment"
        />
      ) : null}
    </>
  );
}
