import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../utils/text';

const ICONS = {
  receipt: { icon: 'truck-outline', iconTone: 'neutral' },
  return: { icon: 'undo', iconTone: 'warning' },
  payment: { icon: 'cash-check', iconTone: 'success' },
};

/** A receipt, return or payment. With `onPress`, it also names its purchase order. */
export function SupplierEntryRow({ entry, onPress }) {
  const { t } = useTranslation('suppliers');
  const { formatMoney, formatRelativeDateTime } = useFormat();
  const title = [t(`entry.${entry.kind}`), onPress && entry.purchase_number];
  const subtitle = [formatRelativeDateTime(entry.occurred_at), entry.created_by_name, entry.note];

  return (
    <ListItem
      {...ICONS[entry.kind]}
      title={joinDetails(...title)}
      subtitle={joinDetails(...subtitle)}
      value={entry.amount && formatMoney(entry.amount, { signed: true })}
      valueColor={entry.kind === 'receipt' ? 'text' : 'success'}
      valueCaption={
        entry.method
          ? t(`common:method.${entry.method}`)
          : t('common:pieceCount', { count: entry.unit_count })
      }
      onPress={onPress}
    />
  );
}
