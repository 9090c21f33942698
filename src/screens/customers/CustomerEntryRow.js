import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useDocumentLink } from '../../hooks/useDocumentLink';
import { getEntryDetails, getEntryTitle } from '../../utils/customerEntries';
import { isNegativeAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';

export const ENTRY_ICONS = {
  opening_balance: { icon: 'book-open-outline', iconTone: 'neutral' },
  order: { icon: 'receipt-text-outline', iconTone: 'neutral' },
  payment: { icon: 'cash-check', iconTone: 'success' },
  refund: { icon: 'cash-refund', iconTone: 'warning' },
  return: { icon: 'keyboard-return', iconTone: 'warning' },
  void: { icon: 'cancel', iconTone: 'error' },
  write_off: { icon: 'eraser', iconTone: 'neutral' },
};

export const CustomerEntryRow = observer(function CustomerEntryRow({ entry }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatRelativeDate } = useFormat();
  const { session } = useStores();
  const getDocumentLink = useDocumentLink();
  const [mainDetail] = getEntryDetails(entry);
  // A balance spans every store, so it lists documents that this member may not open.
  const canOpen = entry.store_id
    ? Boolean(session.getStore(entry.store_id)) || session.isOwner
    : entry.ref_type !== 'customer';

  return (
    <ListItem
      {...ENTRY_ICONS[entry.kind]}
      title={getEntryTitle(entry)}
      subtitle={joinDetails(formatRelativeDate(entry.date), mainDetail)}
      value={formatMoney(entry.amount, { signed: true })}
      valueColor={isNegativeAmount(entry.amount) ? 'success' : 'text'}
      valueCaption={t('runningBalance', { amount: formatMoney(entry.running_balance) })}
      onPress={canOpen ? getDocumentLink(entry.ref_type, entry.ref_id) : undefined}
    />
  );
});
