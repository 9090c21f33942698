import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row } from '../../components';
import { useChangePurchaseStatus } from '../../queries/purchases';
import { useSupplier } from '../../queries/suppliers';
import { getErrorMessage } from '../../utils/errors';
import { ConfirmedAction } from '../documentLines/ConfirmedAction';
import { PaySupplierButton } from '../suppliers/PaySupplierButton';

/** The actions that the status of `purchase` allows, the next step last. */
export function PurchaseActions({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const ordering = useChangePurchaseStatus(purchase.id, 'order');
  const closing = useChangePurchaseStatus(purchase.id, 'close');
  const cancellation = useChangePurchaseStatus(purchase.id, 'cancel');
  const supplier = useSupplier(purchase.supplier_id).data;
  const { status } = purchase;
  const hasReceipts = purchase.qty_received > 0;
  const openRoute = name => () => navigation.navigate(name, { purchaseId: purchase.id });
  const secondaryProps = { flex: true, isCompact: true, variant: 'outlined' };

  return (
    <>
      {ordering.error ? <Banner tone="error" message={getErrorMessage(ordering.error)} /> : null}
      <Row>
        {status !== 'received' ? (
          <Button
            {...secondaryProps}
            icon="pencil-outline"
            label={t('common:edit')}
            onPress={openRoute('PurchaseForm')}
          />
        ) : null}
        {hasReceipts ? (
          <Button
            {...secondaryProps}
            icon="undo"
            label={t(status === 'received' ? 'return.title' : 'return.action')}
            disabled={purchase.qty_returned === purchase.qty_received}
            onPress={openRoute('ReturnPurchase')}
          />
        ) : (
          <ConfirmedAction
            mutation={cancellation}
            icon="cancel"
            isDestructive
            label={t('cancel.action')}
            title={t('cancel.title', { number: purchase.number })}
            message={t('cancel.message')}
            confirmLabel={t('cancel.confirm')}
            cancelLabel={t('cancel.keep')}
          />
        )}
        {status === 'partial' ? (
          <ConfirmedAction
            mutation={closing}
            icon="check-all"
            label={t('close.action')}
            title={t('close.title', { number: purchase.number })}
            message={t('close.message', { count: purchase.qty_ordered - purchase.qty_received })}
            confirmLabel={t('close.confirm')}
          />
        ) : null}
      </Row>
      {status === 'draft' ? (
        <Button
          icon="send-outline"
          label={t('placeOrder')}
          isLoading={ordering.isPending}
          onPress={ordering.mutate}
        />
      ) : null}
      {['ordered', 'partial'].includes(status) ? (
        <Button
          icon="package-variant"
          label={t('receive.title')}
          onPress={openRoute('ReceivePurchase')}
        />
      ) : null}
      {status === 'received' && supplier ? (
        <PaySupplierButton supplier={supplier} storeId={purchase.store_id} purchase={purchase} />
      ) : null}
    </>
  );
}
