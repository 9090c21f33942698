import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListItem, ProgressBar, Row, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useSupplier } from '../../queries/suppliers';
import { HeadlineFigure } from '../documentLines/HeadlineFigure';
import { NoteRow } from '../documentLines/NoteRow';
import { describeBalance } from '../suppliers/describeBalance';
import { PurchaseStatusBadge } from './PurchaseStatusBadge';

function ReceiptProgress({ purchase }) {
  const { t } = useTranslation('purchases');

  return (
    <>
      <ProgressBar progress={purchase.qty_received / purchase.qty_ordered} />
      <Row justify="space-between">
        <Text variant="bodySmall" weight="medium" isNumeric>
          {t('detail.receivedCount', { qty: purchase.qty_received })}
        </Text>
        <Text variant="bodySmall" color="textSecondary" isNumeric>
          {t('detail.orderedCount', { qty: purchase.qty_ordered })}
        </Text>
      </Row>
    </>
  );
}

/** The total, progress, supplier and note of a purchase order. */
export const PurchaseOverview = observer(function PurchaseOverview({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const store = useStores().session.getStore(purchase.store_id);
  const supplier = useSupplier(purchase.supplier_id).data;
  const unitCount = purchase.status === 'received' ? purchase.qty_received : purchase.qty_ordered;

  return (
    <ListCard>
      <HeadlineFigure
        label={store ? t('detail.forStore', { name: store.name }) : t('common:total')}
        value={
          purchase.total
            ? formatMoney(purchase.total)
            : t('common:pieceCount', { count: unitCount })
        }
        badge={<PurchaseStatusBadge status={purchase.status} />}
      >
        {['draft', 'cancelled'].includes(purchase.status) ? null : (
          <ReceiptProgress purchase={purchase} />
        )}
      </HeadlineFigure>
      <ListItem
        leading={<Avatar name={purchase.supplier_name} />}
        title={purchase.supplier_name}
        subtitle={
          supplier?.balance ? describeBalance(supplier.balance, formatMoney) : supplier?.phone
        }
        hasChevron
        onPress={() => navigation.navigate('SupplierDetail', { supplierId: purchase.supplier_id })}
      />
      {purchase.note ? <NoteRow note={purchase.note} /> : null}
    </ListCard>
  );
});
