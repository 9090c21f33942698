import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionSheet, Row } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { usePurchases } from '../../queries/purchases';
import { PaySupplierButton } from './PaySupplierButton';

export const SupplierActions = observer(function SupplierActions({ supplier }) {
  const { t } = useTranslation('suppliers');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { storeId } = useStores().session;
  const [isChoosingPurchase, setIsChoosingPurchase] = useState(false);
  const receivedPurchases = usePurchases({
    supplier: supplier.id,
    status: 'partial,received',
  }).items;

  const purchaseOptions = receivedPurchases.map(purchase => ({
    value: purchase.id,
    icon: 'truck-outline',
    label: purchase.number,
    description: `${formatDate(purchase.created_at)} · ${t('common:pieceCount', {
      count: purchase.qty_received,
    })}`,
  }));

  return (
    <>
      <Row>
        <Button
          flex
          isCompact
          variant="outlined"
          icon="plus"
          label={t('purchases:newPurchase')}
          onPress={() =>
            navigation.navigate('PurchaseForm', {
              supplier: { id: supplier.id, name: supplier.name },
            })
          }
        />
        <Button
          flex
          isCompact
          variant="outlined"
          icon="undo"
          label={t('returnGoods')}
          disabled={purchaseOptions.length === 0}
          onPress={() => setIsChoosingPurchase(true)}
        />
      </Row>
      <PaySupplierButton supplier={supplier} storeId={storeId} />
      <OptionSheet
        isVisible={isChoosingPurchase}
        onClose={() => setIsChoosingPurchase(false)}
        title={t('chooseReturnedPurchase')}
        options={purchaseOptions}
        onSelect={purchaseId => navigation.navigate('ReturnPurchase', { purchaseId })}
      />
    </>
  );
});
