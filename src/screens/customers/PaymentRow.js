import { useTranslation } from 'react-i18next';

import { ListItem, StatusBadge } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useDocumentLink } from '../../hooks/useDocumentLink';
import { joinDetails } from '../../utils/text';
import { ENTRY_ICONS } from './CustomerEntryRow';

export function PaymentRow({ payment }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatRelativeDate } = useFormat();
  const getDocumentLink = useDocumentLink();
  const details = [
    formatRelativeDate(payment.paid_at),
    payment.method && t(`common:method.${payment.method}`),
    payment.order_number,
  ];
  const entryKind = payment.kind === 'write_off' ? 'write_off' : 'payment';

  return (
    <ListItem
      {...ENTRY_ICONS[payment.voided ? 'void' : entryKind]}
      title={t(`payment.kind.${payment.kind}`)}
      subtitle={joinDetails(...details)}
      value={formatMoney(payment.amount)}
      valueColor={payment.voided ? 'textSecondary' : 'text'}
      valueCaption={
        payment.voided && <StatusBadge isDense tone="error" label={t('payment.voided')} />
      }
      onPress={getDocumentLink('payment', payment.id)}
    />
  );
}
