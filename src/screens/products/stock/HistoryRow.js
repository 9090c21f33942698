import { useTranslation } from 'react-i18next';

import { ListItem } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useDocumentLink } from '../../../hooks/useDocumentLink';
import { formatVariantName, joinDetails } from '../../../utils/text';

const REASON_ICONS = {
  sale: 'shopping-outline',
  return: 'arrow-u-left-top',
  void: 'cancel',
  purchase: 'truck-outline',
  supplier_return: 'package-variant-minus',
  transfer_out: 'swap-horizontal',
  transfer_in: 'swap-horizontal',
  stocktake: 'clipboard-check-outline',
  opening_stock: 'package-variant-closed',
  adjustment: 'plus-minus-variant',
};

function getReasonLabel(t, entry) {
  const isAdjustment = entry.ref_type === 'adjustment';
  return t(`reasons.${isAdjustment ? entry.note : entry.reason}`);
}

function getCounterpartyLabel(t, { reason, ref_type: documentType, counterparty_name: name }) {
  if (documentType === 'transfer') {
    return t(reason === 'transfer_out' ? 'history.toStore' : 'history.fromStore', { name });
  }
  return documentType === 'order' ? name ?? t('common:walkIn') : name;
}

export function HistoryRow({ entry, product }) {
  const { t } = useTranslation('products');
  const { formatNumber, formatTime } = useFormat();
  const getDocumentLink = useDocumentLink();
  const isIncrease = entry.delta > 0;
  const onlyVariant =
    entry.variant_ids.length === 1 &&
    product.variants.find(variant => variant.id === entry.variant_ids[0]);

  return (
    <ListItem
      icon={REASON_ICONS[entry.reason]}
      iconTone={isIncrease ? 'success' : 'neutral'}
      title={joinDetails(getReasonLabel(t, entry), entry.document_number)}
      subtitle={[
        joinDetails(getCounterpartyLabel(t, entry), onlyVariant && formatVariantName(onlyVariant)),
        joinDetails(formatTime(entry.occurred_at), entry.created_by_name),
      ]
        .filter(Boolean)
        .join('\n')}
      value={`${isIncrease ? '+' : ''}${formatNumber(entry.delta)}`}
      valueColor={isIncrease ? 'success' : 'text'}
      valueCaption={t('history.remaining', { qty: formatNumber(entry.remaining_qty) })}
      onPress={getDocumentLink(entry.ref_type, entry.ref_id)}
    />
  );
}
