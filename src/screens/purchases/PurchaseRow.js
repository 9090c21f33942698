import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { PurchaseStatusBadge } from './PurchaseStatusBadge';

export function PurchaseRow({ purchase, isSelected, onPress }) {
  const { t } = useTranslation('purchases');
  const { formatMoney, formatRelativeDate } = useFormat();
  const { status, qty_ordered: orderedQty, qty_received: receivedQty } = purchase;
  const units =
    status === 'partial'
      ? t('documentLines:countOfTotal', { qty: receivedQty, total: orderedQty })
      : t('common:pieceCount', { count: status === 'received' ? receivedQty : orderedQty });

  return (
    <ListItem
      title={purchase.supplier_name}
      subtitle={[purchase.number, formatRelativeDate(purchase.created_at), units].join(' · ')}
      value={purchase.total && formatMoney(purchase.total)}
      valueColor={status === 'cancelled' ? 'textSecondary' : 'text'}
      valueCaption={<PurchaseStatusBadge status={status} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
